import {createRoute} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {findBestEfforts} from '../bestEfforts'
import {analyzeRecording} from './analyzeRecording'

describe('findBestEfforts', () => {
  it('lists only the distances that fit into the run', () => {
    const efforts = findBestEfforts({timesMs: [0, 1_500_000], distancesM: [0, 5000]})

    expect(efforts.map(({name}) => name)).toEqual(['kilometre', 'mile', 'fiveKilometres'])
  })

  it('finds a kilometre that lies across a split boundary', () => {
    const curve = {timesMs: [0, 200_000, 440_000, 640_000], distancesM: [0, 500, 1500, 2000]}

    expect(findBestEfforts(curve)[0].durationMs).toBe(240_000)
  })

  it('finds a kilometre that starts between two points', () => {
    const curve = {timesMs: [0, 300_000, 400_000], distancesM: [0, 1000, 1500]}

    expect(findBestEfforts(curve)[0].durationMs).toBe(250_000)
  })

  it('leaves out a wait before the start', () => {
    const curve = {timesMs: [0, 60_000, 360_000], distancesM: [0, 0, 1000]}

    expect(findBestEfforts(curve)[0].durationMs).toBe(300_000)
  })

  it('applies to runs only', () => {
    const workout = createWorkout({activityType: 'cycling'})

    expect(analyzeRecording({workout, route: createRoute()}).bestEfforts).toEqual([])
  })
})
