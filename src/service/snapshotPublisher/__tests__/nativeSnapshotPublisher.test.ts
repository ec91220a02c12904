import {loadStore} from '@store/loadStore'
import {updateProfile} from '@store/profileSlice'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'
import {refreshInBackground} from '../../../tasks/refreshInBackground'
import {nativeSnapshotPublisher} from '../nativeSnapshotPublisher'

let mockStoredJson

jest.mock('../../../../modules/widget-bridge', () => ({
  getWidgetBridge: () => ({
    writeSnapshot: async json => (mockStoredJson = json),
    readSnapshot: async () => mockStoredJson
  })
}))

async function createSnapshot() {
  const services = createFakeServices()
  const store = await loadStore(services)
  store.dispatch(updateProfile({hasCompletedOnboarding: true}))
  await refreshInBackground(services)
  return services.snapshotPublisher.snapshots[0]
}

beforeEach(() => {
  mockStoredJson = null
})

it('has no snapshot before the first publication', async () => {
  expect(await nativeSnapshotPublisher.getPublished()).toBeNull()
})

it('reads back the published snapshot', async () => {
  const snapshot = await createSnapshot()
  await nativeSnapshotPublisher.publish(snapshot)
  expect(await nativeSnapshotPublisher.getPublished()).toEqual(snapshot)
})

it('ignores a snapshot of another version', async () => {
  await nativeSnapshotPublisher.publish({...(await createSnapshot()), version: 2})
  expect(await nativeSnapshotPublisher.getPublished()).toBeNull()
})
