import {calculateWorkoutLoad} from '../workoutLoad'

describe('calculateWorkoutLoad', () => {
  it('multiplies active minutes by the time-weighted mean zone', () => {
    expect(calculateWorkoutLoad({durationS: 2400}, [0, 0, 1800, 0, 600, 0], 200)).toMatchObject({
      load: 100,
      basis: 'zones'
    })
  })

  it('gives time below zone 1 a weight of 0', () => {
    expect(calculateWorkoutLoad({durationS: 1200}, [600, 0, 600, 0, 0, 0], 200).load).toBe(20)
  })

  it('applies the mean zone to the whole workout when samples cover exactly half', () => {
    expect(calculateWorkoutLoad({durationS: 1200}, [0, 0, 0, 600, 0, 0], 200)).toMatchObject({load: 60, basis: 'zones'})
  })

  it('uses the zone of avgHR when samples cover less than half', () => {
    const workout = {durationS: 1200, avgHR: 165, effortSaved: 2}
    expect(calculateWorkoutLoad(workout, [0, 599, 0, 0, 0, 0], 200)).toMatchObject({
      load: 80,
      basis: 'averageHeartRate'
    })
  })

  it('uses half the saved effort without a max heart rate', () => {
    const workout = {durationS: 1200, avgHR: 165, effortSaved: 7}
    expect(calculateWorkoutLoad(workout, null, null)).toMatchObject({load: 70, basis: 'effort'})
  })

  it('treats an avgHR of 0 as not recorded', () => {
    const workout = {durationS: 1800, avgHR: 0, effortSaved: 6}
    expect(calculateWorkoutLoad(workout, [0, 0, 0, 0, 0, 0], 200)).toMatchObject({load: 90, basis: 'effort'})
  })

  it('uses a weight of 2 without heart rate or effort', () => {
    expect(calculateWorkoutLoad({durationS: 1200}, [0, 0, 0, 0, 0, 0], 200)).toMatchObject({load: 40, basis: 'default'})
  })

  it('is 0 for a workout without active time', () => {
    expect(calculateWorkoutLoad({durationS: 0}, [0, 0, 0, 0, 0, 0], 200).load).toBe(0)
  })
})
