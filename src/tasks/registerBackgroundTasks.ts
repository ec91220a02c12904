import {BackgroundTaskResult, registerTaskAsync} from 'expo-background-task'
import {defineTask} from 'expo-task-manager'

import type {Services} from '@service/services'

import {refreshInBackground} from './refreshInBackground'

const TASK_NAME = 'refresh-health-data'

/** A third of the stress rule's maximum sample age. The system may run the task later. */
const MINIMUM_INTERVAL_MIN = 30

/** Call it outside React with the object that `App` receives, since the system runs the task without rendering. */
export function registerBackgroundTasks(services: Services): void {
  defineTask(TASK_NAME, async () => {
    const isSuccess = await refreshInBackground(services).catch(() => false)
    return isSuccess ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed
  })
  // Where the system refuses background work, widgets and alerts update while the app is open.
  registerTaskAsync(TASK_NAME, {minimumInterval: MINIMUM_INTERVAL_MIN}).catch(() => {})
}
