import {fireEvent, screen} from '@testing-library/react-native'

import {METRIC_TYPES} from '@data/models/metric'
import {DAY_MS} from '@data/models/time'
import {MAX_CONCURRENT_READS} from '@queries/core/readCache'
import {createHealthConnectDouble} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {createHealthKitDouble} from '@test/healthLibraries/healthKit/createHealthKitDouble'
import {advanceTime, relaunchApp, renderApp} from '@test/renderApp'

import {REFERENCE_TIME} from '../../dev/fakes/createFakeServices'
import {FakeClock} from '../../dev/fakes/FakeClock'
import {GeneratedHistory, HISTORY_DAY_COUNTS} from '../../dev/generator/GeneratedHistory'
import {EditableHistory} from '../../dev/health/EditableHistory'

/** One read of an adapter can be several library calls, such as one for each source. */
const MAX_PENDING_CALL_COUNT = 2 * MAX_CONCURRENT_READS
const SHARED_AGGREGATED_TYPES = ['steps', 'activeEnergy', 'exerciseMin', 'heartRate', 'restingHR']
const MEASUREMENT_TYPES = ['weight', 'bodyFat', 'vo2max']

const clock = new FakeClock(REFERENCE_TIME)
const tenYearHistory = new GeneratedHistory(REFERENCE_TIME, HISTORY_DAY_COUNTS.tenYears)

/** Each of these measurements lies before the dashboard's shared read, and needs calls of its own. */
function createHistoryWithOldMeasurements() {
  const history = new EditableHistory(clock, tenYearHistory)
  history.removeSamples(({type, end}) => MEASUREMENT_TYPES.includes(type) && end > REFERENCE_TIME - 120 * DAY_MS)
  return history
}

/** The user has ordered the sources of every metric. */
const sourcePriority = Object.fromEntries(
  METRIC_TYPES.filter(type => type !== 'bmi').map(type => [type, tenYearHistory.listSourceIds(type)])
)

describe.each([
  ['HealthKit', createHealthKitDouble, [...SHARED_AGGREGATED_TYPES, 'daylightMin', 'hrv', 'spo2', 'respRate']],
  ['Health Connect', createHealthConnectDouble, SHARED_AGGREGATED_TYPES]
])('through the %s adapter', (_, createDouble, aggregatedTypes) => {
  const createStore = history => createDouble({clock, history})

  /** The library usage of a second launch, which has cached scores and a new adapter, with stress alerts on. */
  async function measureLaunch({history = tenYearHistory, isPro = true, config = {}} = {}) {
    const {services} = await renderApp({
      healthStore: createStore(history).store,
      isPro,
      config: {...config, stressAlerts: true}
    })
    const {store, usage} = createStore(history)
    usage.delayMs = 10
    services.snapshotPublisher.snapshots.length = 0
    await relaunchApp({...services, healthStore: store})
    await advanceTime(10_000)

    expect(screen.getByTestId('readiness-value')).toHaveTextContent(/^\d+$/)
    expect(screen.queryAllByTestId('skeleton')).toHaveLength(0)
    expect(await services.snapshotPublisher.getPublished()).toMatchObject({isPro, stressThresholds: expect.any(Object)})
    screen.unmount()
    return {callCount: usage.calls.length, rowCount: usage.rowCount, maxPendingCallCount: usage.maxPendingCallCount}
  }

  it.each([
    ['without Pro', {isPro: false}],
    ['with Pro', {}],
    ['with a source turned off', {config: {disabledSources: {steps: ['phone'], exerciseMin: ['phone']}}}],
    ['with a custom source order', {config: {sourcePriority}}],
    [
      'with that order and months-old measurements',
      {config: {sourcePriority}, history: createHistoryWithOldMeasurements()}
    ]
  ])('launches the dashboard %s within the budget', async (_, options) => {
    const {callCount, rowCount, maxPendingCallCount} = await measureLaunch(options)
    expect(callCount).toBeLessThanOrEqual(40)
    expect(rowCount).toBeLessThanOrEqual(10_000)
    expect(maxPendingCallCount).toBeLessThanOrEqual(MAX_PENDING_CALL_COUNT)
  })

  it('launches at the same cost with one year of history as with ten', async () => {
    const tenYearUsage = await measureLaunch()
    const usage = await measureLaunch({history: new GeneratedHistory(REFERENCE_TIME, HISTORY_DAY_COUNTS.full)})
    expect(usage).toEqual(tenYearUsage)
  })

  it.each(aggregatedTypes)('reads at most 400 rows per source for the Year chart of %s', async type => {
    const {store, usage} = createStore(tenYearHistory)
    await renderApp({healthStore: store, isPro: true, path: `/metrics/${type}`})
    usage.reset()

    fireEvent.press(screen.getByTestId('segment-year'))
    await advanceTime()

    expect(screen.getByTestId('latest-value')).toHaveTextContent(/^\d/)
    expect(usage.rowCount).toBeGreaterThan(200)
    expect(usage.rowCount).toBeLessThanOrEqual(400 * tenYearHistory.listSourceIds(type).length)
  })
})
