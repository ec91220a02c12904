import {createHealthContext} from '@queries/core/healthContext'
import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'

import {createFakeServices} from '../dev/fakes/createFakeServices'

/** A loader's context on fakes. Options other than `config` go to `createFakeServices`. */
export async function createTestContext({config = {}, ...fakeOptions} = {}) {
  const services = createFakeServices(fakeOptions)
  const store = await loadStore(services)
  store.dispatch(updateConfig(config))
  return createHealthContext(services.healthStore, store, services.clock.now())
}
