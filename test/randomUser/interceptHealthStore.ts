import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import {waitForDelay} from '../../dev/fakes/waitForDelay'

const READ_METHODS = ['query', 'queryStatistics', 'listSleepIntervals', 'listWorkouts']
/** The longer one outlasts a few actions. */
const PERMISSION_SHEET_DURATIONS_MS = [0, 1000]

/** Records the app's calls in `session`, and adds the faults that the fake store does not have. */
export function interceptHealthStore(session) {
  const {healthStore} = session.services

  function interceptMethod(name, handleCall) {
    const method = healthStore[name].bind(healthStore)
    healthStore[name] = (...args) => handleCall(() => method(...args), ...args)
  }

  for (const name of READ_METHODS) {
    interceptMethod(name, callMethod => {
      session.installation.readCount++
      return callMethod()
    })
  }

  interceptMethod('requestAccess', async callMethod => {
    const {installation} = session
    await waitForDelay(session.random.pickItem(PERMISSION_SHEET_DURATIONS_MS))
    if (session.failsAccessRequests) throw new HealthStoreError('failed', 'The permission sheet did not open.')
    installation.hasAnsweredAccessRequest = true
    return callMethod()
  })

  interceptMethod('saveSample', async (callMethod, {type, value, clientId}) => {
    const entry = `${session.screen.route.key} ${type} ${value}`
    await callMethod()
    session.clientIdsByEntry.set(entry, new Set(session.clientIdsByEntry.get(entry)).add(clientId))
    session.coverage.add('sample written')
    if (session.losesWriteResponses) throw new HealthStoreError('failed', 'The response to saveSample was lost.')
  })

  interceptMethod('saveEffort', async (callMethod, workoutId, effort) => {
    await callMethod()
    session.effortByWorkoutId.set(workoutId, effort)
  })
}
