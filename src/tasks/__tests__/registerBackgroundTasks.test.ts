import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task'
import {defineTask} from 'expo-task-manager'

import {loadStore} from '@store/loadStore'
import {updateProfile} from '@store/profileSlice'

import {createFakeServices} from '../../../dev/fakes/createFakeServices'
import {registerBackgroundTasks} from '../registerBackgroundTasks'

jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}))
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {Success: 1, Failed: 2},
  registerTaskAsync: jest.fn(async () => {})
}))

async function registerTask(behavior) {
  const services = createFakeServices({behavior})
  const store = await loadStore(services)
  store.dispatch(updateProfile({hasCompletedOnboarding: true}))
  registerBackgroundTasks(services)
  const [name, runTask] = defineTask.mock.lastCall
  return {services, name, runTask}
}

it('registers the task that it defines', async () => {
  const {name} = await registerTask()
  expect(registerTaskAsync).toHaveBeenLastCalledWith(name, {minimumInterval: 30})
})

it('publishes a snapshot when the system runs the task', async () => {
  const {services, runTask} = await registerTask()
  expect(await runTask()).toBe(BackgroundTaskResult.Success)
  expect(services.snapshotPublisher.snapshots).toHaveLength(1)
})

it('reports a failed read to the system', async () => {
  const {runTask} = await registerTask({readError: 'locked'})
  expect(await runTask()).toBe(BackgroundTaskResult.Failed)
})
