import {getDayStart, shiftDay} from '@domain/time/days'

import {getActivityShares, getZoneShares} from '../loadShares'
import {calculateDailyLoads, calculateTrainingLoad} from '../trainingLoad'

const TODAY = '2027-04-02'

function createScoredWorkout(daysAgo, load, {hour = 9, activityType = 'running', zoneDurations = null} = {}) {
  const start = new Date(getDayStart(shiftDay(TODAY, -daysAgo))).setHours(hour)
  const workout = {start, end: start + 7_200_000, activityType}
  return {workout, load, zoneDurations, basis: zoneDurations ? 'zones' : 'default'}
}

function calculateToday(workouts) {
  return calculateDailyLoads(workouts, {firstDay: shiftDay(TODAY, -3), lastDay: TODAY}).at(-1)
}

describe('calculateDailyLoads', () => {
  it('sums the 7 days that end on the day for acute load', () => {
    const workouts = [createScoredWorkout(0, 10), createScoredWorkout(6, 20), createScoredWorkout(7, 40)]
    expect(calculateToday(workouts).acuteLoad).toBe(30)
  })

  it('divides the sum of 28 days by 4 for chronic load', () => {
    const workouts = [createScoredWorkout(0, 100), createScoredWorkout(27, 60), createScoredWorkout(28, 500)]
    expect(calculateToday(workouts).chronicLoad).toBe(40)
  })

  it('counts a workout across midnight on the day it starts', () => {
    expect(calculateToday([createScoredWorkout(1, 90, {hour: 23})]).dayLoad).toBe(0)
  })

  it('counts two workouts on one day as one workout day', () => {
    expect(calculateToday([createScoredWorkout(2, 10), createScoredWorkout(2, 10, {hour: 18})]).workoutDayCount).toBe(1)
  })
})

describe('calculateTrainingLoad', () => {
  const dailyLoad = {day: TODAY, dayLoad: 0, acuteLoad: 1000, chronicLoad: 1000, workoutDayCount: 4}

  it.each([
    [794, 0.79, 'low'],
    [795, 0.8, 'optimal'],
    [1304, 1.3, 'optimal'],
    [1305, 1.31, 'elevated'],
    [1504, 1.5, 'elevated'],
    [1505, 1.51, 'high']
  ])('rounds %d against 1000 to %d, which is %s', (acuteLoad, ratio, band) => {
    expect(calculateTrainingLoad({...dailyLoad, acuteLoad}, true)).toMatchObject({ratio, band})
  })

  it('has no ratio at a chronic load of 0', () => {
    expect(calculateTrainingLoad({...dailyLoad, acuteLoad: 0, chronicLoad: 0}, true).ratio).toBeNull()
  })

  it('builds the baseline while there is no workout before the 28 days', () => {
    expect(calculateTrainingLoad(dailyLoad, false).band).toBe('buildingBaseline')
  })

  it('builds the baseline with 3 workout days', () => {
    expect(calculateTrainingLoad({...dailyLoad, workoutDayCount: 3}, true).band).toBe('buildingBaseline')
  })
})

describe('load shares', () => {
  it('lists activity types by descending load', () => {
    const workouts = [
      createScoredWorkout(0, 20),
      createScoredWorkout(1, 150, {activityType: 'cycling'}),
      createScoredWorkout(2, 30)
    ]
    expect(getActivityShares(workouts)).toEqual([
      {key: 'cycling', load: 150, percent: 75},
      {key: 'running', load: 50, percent: 25}
    ])
  })

  it('splits load by weighted zone time and lists estimated load last', () => {
    const workouts = [createScoredWorkout(1, 40), createScoredWorkout(0, 60, {zoneDurations: [300, 0, 600, 0, 600, 0]})]
    expect(getZoneShares(workouts)).toEqual([
      {key: 2, load: 20, percent: 20},
      {key: 4, load: 40, percent: 40},
      {key: 'estimated', load: 40, percent: 40}
    ])
  })

  it('rounds the shares so that they add up to 100', () => {
    const workouts = ['running', 'cycling', 'yoga'].map(activityType => createScoredWorkout(0, 50, {activityType}))
    expect(getActivityShares(workouts).map(share => share.percent)).toEqual([34, 33, 33])
  })

  it('is empty when the total load is 0', () => {
    expect(getZoneShares([createScoredWorkout(0, 0, {zoneDurations: [600, 0, 0, 0, 0, 0]})])).toEqual([])
  })
})
