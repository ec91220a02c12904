import {screen} from '@testing-library/react-native'

import {getPeriod} from '@domain/ranges/periods'
import {loadDailyValues} from '@queries/metrics/loadDailyValues'
import {createTestContext} from '@test/createTestContext'
import {createHealthConnectDouble} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {createHealthKitDouble} from '@test/healthLibraries/healthKit/createHealthKitDouble'
import {TODAY} from '@test/healthRecords'
import {advanceTime, relaunchApp, renderApp} from '@test/renderApp'

import {REFERENCE_TIME} from '../../../dev/fakes/createFakeServices'
import {FakeClock} from '../../../dev/fakes/FakeClock'
import {GeneratedHistory, HISTORY_DAY_COUNTS} from '../../../dev/generator/GeneratedHistory'

// One test launches the whole dashboard four times on a generated history.
jest.setTimeout(180_000)

describe.each([
  ['HealthKit', createHealthKitDouble],
  ['Health Connect', createHealthConnectDouble]
])('through the %s adapter', (_, createDouble) => {
  function createStore(dayCount) {
    const clock = new FakeClock(REFERENCE_TIME)
    return createDouble({clock, history: new GeneratedHistory(REFERENCE_TIME, dayCount)})
  }

  /** The library usage of a second launch, which has cached scores and a new adapter. */
  async function measureLaunch(dayCount) {
    const {services} = await renderApp({healthStore: createStore(dayCount).store})
    const {store, usage} = createStore(dayCount)
    await relaunchApp({...services, healthStore: store})
    await advanceTime(10_000)
    expect(screen.getByTestId('readiness-value')).toHaveTextContent(/^\d+$/)
    screen.unmount()
    return {callCount: usage.calls.length, rowCount: usage.rowCount}
  }

  it('launches the dashboard within 40 calls and 10,000 rows', async () => {
    const {callCount, rowCount} = await measureLaunch(HISTORY_DAY_COUNTS.tenYears)
    expect(callCount).toBeLessThanOrEqual(40)
    expect(rowCount).toBeLessThanOrEqual(10_000)
  })

  it('launches at the same cost with one year of history as with ten', async () => {
    expect(await measureLaunch(HISTORY_DAY_COUNTS.tenYears)).toEqual(await measureLaunch(HISTORY_DAY_COUNTS.full))
  })

  it.each(['steps', 'activeEnergy', 'heartRate', 'restingHR'])(
    'reads at most 400 rows for a year of %s',
    async type => {
      const {store, usage} = createStore(HISTORY_DAY_COUNTS.full)
      const context = await createTestContext({healthStore: store})
      const values = await loadDailyValues(context, type, getPeriod('year', TODAY))
      const sourceCount = new Set(values.map(({sourceId}) => sourceId)).size
      expect(values.length).toBeGreaterThan(300)
      expect(usage.rowCount).toBeLessThanOrEqual(400 * sourceCount)
    }
  )
})
