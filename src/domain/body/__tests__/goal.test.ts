import {calculateGoalProgress, createGoal, projectGoal} from '../goal'

const TODAY = '2026-06-01'
const LOSS_GOAL = {startKg: 80, targetKg: 70}
const GAIN_GOAL = {startKg: 60, targetKg: 65}

describe('projectGoal', () => {
  test.each([
    ['loss', LOSS_GOAL, 72, -0.5],
    ['gain', GAIN_GOAL, 64, 0.25]
  ])('projects a %s goal at the weekly rate', (_direction, goal, trendKg, weeklyRateKg) => {
    expect(projectGoal(goal, trendKg, weeklyRateKg, TODAY)).toEqual({status: 'projected', day: '2026-06-29'})
  })

  test.each([
    ['noRate', 72, null],
    ['notApproaching', 72, 0.2],
    ['notApproaching', 72, 0],
    ['beyondOneYear', 76, -0.1],
    ['reached', 70.04, -0.5],
    ['reached', 68, -0.5]
  ])('gives %s for a trend of %d kg and a rate of %s', (status, trendKg, weeklyRateKg) => {
    expect(projectGoal(LOSS_GOAL, trendKg, weeklyRateKg, TODAY)).toEqual({status})
  })

  test('a date exactly 365 days away is projected', () => {
    expect(projectGoal({startKg: 400, targetKg: 25}, 390, -7, TODAY)).toEqual({status: 'projected', day: '2027-06-01'})
  })
})

describe('calculateGoalProgress', () => {
  test.each([
    [82, 0],
    [77.5, 0.25],
    [68, 1]
  ])('a trend of %d kg is %d of the way from 80 to 70 kg', (trendKg, expected) => {
    expect(calculateGoalProgress(LOSS_GOAL, trendKg)).toBe(expected)
  })

  test('a goal that equals its start has no progress away from the target', () => {
    expect(calculateGoalProgress({startKg: 70, targetKg: 70}, 71)).toBe(0)
  })
})

describe('createGoal', () => {
  test.each([
    ['a first goal starts at the trend', 70, 75, undefined, 75],
    ['a further target in the same direction keeps the start', 68, 75, LOSS_GOAL, 80],
    ['a target in the other direction starts at the trend', 78, 75, LOSS_GOAL, 75],
    ['a target between the start and a trend that moved away starts at the trend', 82, 85, LOSS_GOAL, 85]
  ])('%s', (_description, targetKg, trendKg, previousGoal, expectedStartKg) => {
    expect(createGoal(targetKg, trendKg, previousGoal)).toEqual({targetKg, startKg: expectedStartKg})
  })
})
