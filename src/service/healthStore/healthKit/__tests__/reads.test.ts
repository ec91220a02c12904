import {parseTime} from '@test/healthRecords'

import {createHealthKit, createStoreSample, getWeek, PHONE, WATCH} from '../../__tests__/fixtures'

it('counts a stood hour once across sources, and no idle hour', async () => {
  const samples = [
    createStoreSample('standHours', 1, '01-09 08:00', '01-09 09:00'),
    createStoreSample('standHours', 1, '01-09 08:00', '01-09 09:00', PHONE),
    createStoreSample('standHours', 0, '01-09 09:00', '01-09 10:00'),
    createStoreSample('standHours', 1, '01-09 10:00', '01-09 11:00', PHONE)
  ]
  const {store} = createHealthKit({samples})
  expect(await store.queryStatistics('standHours', ...getWeek(), 'day')).toMatchObject([{value: 2}])
})

it('gives the latest wrist temperature as a delta', async () => {
  const baseline = [1, 2, 3, 4, 5].map(day => createStoreSample('skinTempDelta', 1, `01-0${day} 06:00`))
  const {store} = createHealthKit({samples: [...baseline, createStoreSample('skinTempDelta', 1.5, '01-09 06:00')]})
  expect(await store.listLatestSamples('skinTempDelta', getWeek()[1])).toMatchObject([{value: 0.5}])
})

it("does not take another app's sync identifier for a client id", async () => {
  const {store} = createHealthKit({samples: [{...createStoreSample('weight', 70, '01-09'), clientId: 'scale-1'}]})
  expect((await store.query('weight', ...getWeek()))[0].clientId).toBeUndefined()
})

it('returns in-bed time', async () => {
  const night = {stage: 'inBed', start: parseTime('01-08 23:00'), end: parseTime('01-09 07:00'), sourceId: PHONE}
  expect(await createHealthKit({sleepIntervals: [night]}).store.listSleepIntervals(...getWeek())).toMatchObject([night])
})

it('filters statistics by date alone, since a metadata filter can double a total', async () => {
  const {store, library} = createHealthKit()
  const query = jest.spyOn(library, 'queryStatisticsCollectionForQuantitySeparateBySource')
  await store.queryStatistics('steps', ...getWeek(), 'day', [WATCH])
  expect(Object.keys(query.mock.calls[0][4].filter)).toEqual(['date'])
})

it('anchors day buckets at local midnight', async () => {
  const {store, library} = createHealthKit()
  const query = jest.spyOn(library, 'queryStatisticsCollectionForQuantity')
  await store.queryStatistics('steps', parseTime('01-08 15:20'), parseTime('01-10'), 'day')
  expect(query.mock.calls[0][2].getTime()).toBe(parseTime('01-08'))
})

it('deletes nothing with a malformed id', async () => {
  const {store} = createHealthKit()
  await store.saveSample({clientId: 'entry', type: 'weight', value: 70, time: parseTime('01-09')})
  await store.deleteSample('weight', 'malformed')
  expect(await store.query('weight', ...getWeek())).toHaveLength(1)
})

describe('profile', () => {
  const createSummary = (day, moveGoal, fields = {}) => ({
    dateComponents: {era: 236, year: 9, month: 1, day},
    activityMoveMode: 1,
    activeEnergyBurnedGoal: {quantity: moveGoal},
    appleExerciseTimeGoal: {quantity: moveGoal && 30},
    appleStandHoursGoal: {quantity: 0},
    ...fields
  })

  async function readGoals(summaries) {
    const {store, library} = createHealthKit()
    jest.spyOn(library, 'queryActivitySummary').mockResolvedValue(summaries)
    return (await store.getProfile()).ringGoals
  }

  it('has the birth date and the ring goals', async () => {
    const profile = {
      birthDate: parseTime('1990-04-02'),
      ringGoals: {activeEnergy: 600, exerciseMin: 45, standHours: 10}
    }
    expect(await createHealthKit(profile).store.getProfile()).toEqual(profile)
  })

  it('takes the goals of the latest day that has some and is not paused, in any calendar', async () => {
    const summaries = [
      createSummary(10, 0),
      createSummary(9, 1, {isPaused: true}),
      createSummary(8, 550),
      createSummary(7, 500)
    ]
    expect(await readGoals(summaries)).toEqual({activeEnergy: 550, exerciseMin: 30})
  })

  it('has no energy goal when the Move ring counts minutes', async () => {
    expect(await readGoals([createSummary(10, 500, {activityMoveMode: 2})])).toEqual({exerciseMin: 30})
  })
})
