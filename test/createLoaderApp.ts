import {createHealthContext} from '@queries/core/healthContext'
import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'

import {createFakeServices} from '../dev/fakes/createFakeServices'

/** The fakes and the store without React. Each `createContext()` reads the health store anew, as a refresh does. */
export async function createLoaderApp({config = {}, ...fakeOptions} = {}) {
  const services = createFakeServices(fakeOptions)
  const store = await loadStore(services)
  store.dispatch(updateConfig(config))
  const {healthStore, clock} = services
  return {
    services,
    healthStore,
    clock,
    store,
    createContext: () => createHealthContext(healthStore, store, clock.now())
  }
}

/** One loader context on fakes, for a test that needs neither the services nor the store. */
export async function createLoaderContext(options = {}) {
  return (await createLoaderApp(options)).createContext()
}
