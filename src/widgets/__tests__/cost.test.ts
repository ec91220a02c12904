import {METRIC_TYPES} from '@data/models/metric'
import {createHealthContext} from '@queries/core/healthContext'
import {loadActivityRings} from '@queries/metrics/loadActivityRings'
import {loadMetricOverview} from '@queries/metrics/loadMetricOverview'
import {loadReadiness} from '@queries/scores/loadReadiness'
import {loadTrainingLoad} from '@queries/scores/loadTrainingLoad'
import {loadSnapshotContent} from '@queries/snapshot/loadSnapshotContent'
import {loadCurrentStressInputs} from '@queries/stress/loadStressInputs'
import {loadStore} from '@store/loadStore'

import {createFakeServices, REFERENCE_TIME} from '../../../dev/fakes/createFakeServices'
import {GeneratedHistory} from '../../../dev/generator/GeneratedHistory'

/** A context that has made the dashboard's reads, and the names of the store calls that follow them. */
async function loadDashboard(platform) {
  const services = createFakeServices({history: new GeneratedHistory(REFERENCE_TIME, 90), behavior: {platform}})
  // A duplicate from the last two days has its route checked by every workout list, since the route can arrive late.
  services.healthStore.removeWorkout('duplicate-2027-01-09')
  const callNames = []
  const healthStore = new Proxy(services.healthStore, {
    get:
      (target, name) =>
      (...args) => {
        callNames.push(name)
        return target[name](...args)
      }
  })
  const context = createHealthContext(healthStore, await loadStore(services), REFERENCE_TIME)
  await Promise.all([
    ...METRIC_TYPES.map(type => loadMetricOverview(context, type, context.today)),
    ...[loadActivityRings, loadReadiness, loadTrainingLoad].map(load => load(context, context.today))
  ])
  callNames.length = 0
  return {context, callNames}
}

it.each([
  ['healthKit', false, []],
  ['healthKit', true, ['getRoute']],
  ['healthConnect', false, ['getWorkoutTotals', 'getWorkoutTotals', 'getWorkoutTotals']]
])('on %s with isPro %s, the snapshot adds the store calls %j to a launch', async (platform, isPro, expected) => {
  const {context, callNames} = await loadDashboard(platform)
  await loadSnapshotContent(context, 'sleep', isPro)
  expect(callNames).toEqual(expected)
})

it('the stress rule adds no store call without a low HRV sample', async () => {
  const {context, callNames} = await loadDashboard('healthKit')
  expect(await loadCurrentStressInputs(context)).not.toBeNull()
  expect(callNames).toEqual([])
})
