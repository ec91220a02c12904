import fc from 'fast-check'

import {calculateSuggestedEffort} from '../suggestedEffort'

describe('calculateSuggestedEffort', () => {
  it('scales the load by the linearly interpolated 95th percentile', () => {
    // The percentile is 340. The maximum would give 3.
    expect(calculateSuggestedEffort(100, [40, 60, 80, 100, 400]).effort).toBe(4)
  })

  it('is rough with 4 workouts', () => {
    expect(calculateSuggestedEffort(50, [50, 60, 70, 80])).toMatchObject({isRough: true, workoutCount: 4})
  })

  it('is not rough with 5 workouts', () => {
    expect(calculateSuggestedEffort(50, [50, 60, 70, 80, 90]).isRough).toBe(false)
  })

  it('is 1 when every load is 0', () => {
    expect(calculateSuggestedEffort(0, [0, 0]).effort).toBe(1)
  })

  it('is an integer from 1 to 10', () => {
    fc.assert(
      fc.property(fc.nat(900), fc.array(fc.oneof(fc.constant(0), fc.nat(900))), (load, otherLoads) => {
        const {effort} = calculateSuggestedEffort(load, [load, ...otherLoads])
        expect([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]).toContain(effort)
      })
    )
  })
})
