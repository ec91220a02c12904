import {createHealthConnectDouble} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {createHealthKitDouble} from '@test/healthLibraries/healthKit/createHealthKitDouble'

import {GeneratedHistory, HISTORY_DAY_COUNTS} from '../../../../dev/generator/GeneratedHistory'
import {FakeHealthStore} from '../../../../dev/health/FakeHealthStore'
import {clock, getWeek} from './fixtures'

const toSortedRows = (rows, toRow) => rows.map(toRow).sort()
const toBucketRow = ({start, value, sourceId}) => `${start} ${sourceId} ${value.toFixed(3)}`

describe.each([
  ['healthKit', createHealthKitDouble],
  ['healthConnect', createHealthConnectDouble]
])('on a generated history, the %s adapter and the fake', (platform, createDouble) => {
  async function readFromBoth(read) {
    const history = new GeneratedHistory(clock.now(), HISTORY_DAY_COUNTS.ninetyDays)
    const expectedRows = await read(new FakeHealthStore({clock, history, behavior: {platform}}))
    expect(expectedRows).not.toEqual([])
    return [await read(createDouble({clock, history}).store), expectedRows]
  }

  it.each(['steps', 'activeEnergy', 'heartRate', 'restingHR', 'hrv', 'spo2', 'respRate'])('agree on %s', async type => {
    const [rows, expectedRows] = await readFromBoth(store => store.queryStatistics(type, ...getWeek(), 'day', 'all'))
    expect(toSortedRows(rows, toBucketRow)).toEqual(toSortedRows(expectedRows, toBucketRow))
  })

  it('agree on sleep', async () => {
    const [rows, expectedRows] = await readFromBoth(async store =>
      (await store.listSleepIntervals(...getWeek())).filter(({stage}) => stage !== 'inBed')
    )
    const toRow = ({start, end, stage, sourceId}) => `${start} ${end} ${stage} ${sourceId}`
    expect(toSortedRows(rows, toRow)).toEqual(toSortedRows(expectedRows, toRow))
  })

  it('agree on workouts', async () => {
    const [rows, expectedRows] = await readFromBoth(store => store.listWorkouts(...getWeek()))
    const toRow = ({id, activityType, durationS, effortSaved}) => `${id} ${activityType} ${durationS} ${effortSaved}`
    expect(toSortedRows(rows, toRow)).toEqual(toSortedRows(expectedRows, toRow))
  })
})
