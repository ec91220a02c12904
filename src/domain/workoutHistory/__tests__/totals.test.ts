import {createFiveKmRun} from '@test/workoutRecords'

import {sumByActivityType} from '../totals'

const RIDE = createFiveKmRun('2027-01-03 08:00', {activityType: 'cycling', distanceM: 20_000})
const RUN = createFiveKmRun('2027-01-04 08:00')

test('sums each type, the most frequent first', () => {
  expect(sumByActivityType([RIDE, RUN, createFiveKmRun('2027-01-05 08:00', {energyKcal: undefined})])).toEqual([
    {activityType: 'running', count: 2, durationS: 3600, distanceM: 10_000, energyKcal: 300},
    {activityType: 'cycling', count: 1, durationS: 1800, distanceM: 20_000, energyKcal: 300}
  ])
})

test('one workout without loaded totals withholds the distance and energy of its type only', () => {
  expect(sumByActivityType([RIDE, RUN, createFiveKmRun('2027-01-05 08:00', {hasTotals: false})])).toMatchObject([
    {count: 2, durationS: 3600, distanceM: null, energyKcal: null},
    {distanceM: 20_000}
  ])
})
