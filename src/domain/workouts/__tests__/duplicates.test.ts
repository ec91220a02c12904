import fc from 'fast-check'

import {toTime} from '@test/recordings'
import {createWorkout} from '@test/workoutRecords'

import {mergeDuplicates} from '../duplicates'

function createWorkoutBetween(id, sourceId, startMin, endMin, activityType = 'running') {
  return createWorkout({id, sourceId, activityType, start: toTime(startMin * 60), end: toTime(endMin * 60)})
}

function listKeptIds(workouts, {routeIds = [], heartRateIds = []} = {}) {
  return mergeDuplicates(workouts, {routeIds: new Set(routeIds), heartRateIds: new Set(heartRateIds)}).map(({id}) => id)
}

const run = createWorkoutBetween('run', 'watch', 0, 60)
const shorterCopy = createWorkoutBetween('copy', 'phone', 0, 50)

describe('mergeDuplicates', () => {
  it('merges at an overlap of exactly 80% of the shorter workout', () => {
    expect(listKeptIds([run, createWorkoutBetween('copy', 'phone', 20, 70)])).toEqual(['run'])
  })

  it('keeps both below an overlap of 80%', () => {
    expect(listKeptIds([run, createWorkoutBetween('next', 'phone', 21, 71)])).toEqual(['run', 'next'])
  })

  it('keeps overlapping workouts of one source', () => {
    expect(listKeptIds([run, createWorkoutBetween('second', 'watch', 1, 60)])).toEqual(['run', 'second'])
  })

  it('keeps overlapping workouts of different types', () => {
    expect(listKeptIds([run, createWorkoutBetween('ride', 'phone', 1, 60, 'cycling')])).toEqual(['run', 'ride'])
  })

  it('merges type other with any type', () => {
    expect(listKeptIds([run, createWorkoutBetween('copy', 'phone', 0, 60, 'other')])).toEqual(['run'])
  })

  it('prefers a route to heart rate and length', () => {
    expect(listKeptIds([run, shorterCopy], {routeIds: ['copy'], heartRateIds: ['run']})).toEqual(['copy'])
  })

  it('prefers heart rate to length', () => {
    expect(listKeptIds([run, shorterCopy], {heartRateIds: ['copy']})).toEqual(['copy'])
  })

  it('lists the dropped copies on the kept workout', () => {
    const [kept] = mergeDuplicates([shorterCopy, run], {routeIds: new Set(), heartRateIds: new Set()})
    expect(kept.duplicates).toEqual([shorterCopy])
  })

  it('keeps a workout whose only duplicate was itself dropped', () => {
    const halves = [createWorkoutBetween('first', 'phone', 0, 30), createWorkoutBetween('second', 'phone', 30, 60)]
    expect(listKeptIds([run, ...halves], {routeIds: ['first']})).toEqual(['first', 'second'])
  })

  const workoutsArbitrary = fc
    .array(
      fc.tuple(
        fc.constantFrom('watch', 'phone'),
        fc.nat(300),
        fc.integer({min: 1, max: 90}),
        fc.constantFrom('running', 'cycling', 'other')
      )
    )
    .map(rows =>
      rows.map(([sourceId, start, length, type], index) =>
        createWorkoutBetween(`a${index}`, sourceId, start, start + length, type)
      )
    )

  it('does not depend on the order of workouts', () => {
    fc.assert(
      fc.property(workoutsArbitrary, workouts => {
        expect(listKeptIds([...workouts].reverse())).toEqual(listKeptIds(workouts))
      })
    )
  })

  it("is unchanged by another source's copies of the kept workouts", () => {
    fc.assert(
      fc.property(workoutsArbitrary, workouts => {
        const keptIds = listKeptIds(workouts)
        const copies = workouts
          .filter(({id}) => keptIds.includes(id))
          .map(workout => ({...workout, id: `copy-${workout.id}`, sourceId: 'app'}))
        expect(listKeptIds([...copies, ...workouts])).toEqual(keptIds)
      })
    )
  })
})
