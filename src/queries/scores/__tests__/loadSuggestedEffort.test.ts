import {createLoaderApp} from '@test/createLoaderApp'
import {createRun} from '@test/workoutRecords'

import {loadSuggestedEffort} from '../loadSuggestedEffort'

async function loadSuggestion(workouts, workout) {
  const app = await createLoaderApp({data: {workouts}, config: {maxHR: 200}})
  return loadSuggestedEffort(app.createContext(), workout)
}

describe('loadSuggestedEffort', () => {
  const easyRun = createRun(10, {avgHR: 105})
  const hardRun = createRun(99, {avgHR: 185})

  it("compares with the 90 days that end on the workout's day", async () => {
    const workouts = [createRun(100, {avgHR: 185}), hardRun, easyRun, createRun(9, {avgHR: 185})]
    // The loads are 40 and 200, so the 95th percentile is 192.
    expect(await loadSuggestion(workouts, easyRun)).toEqual({effort: 3, workoutCount: 2, isRough: true})
  })

  it('gives a dropped copy the suggestion of the kept workout', async () => {
    const copy = createRun(10, {id: 'copy', sourceId: 'phone', durationS: 2000})
    expect(await loadSuggestion([hardRun, easyRun, copy], copy)).toMatchObject({effort: 3, workoutCount: 2})
  })

  it('is null for a workout that the store no longer lists', async () => {
    expect(await loadSuggestion([hardRun], easyRun)).toBeNull()
  })
})
