import type {SeriesPoint, SeriesType} from '@data/models/workout'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'

/** Empty without access to `type`. */
export async function loadWorkoutSeries(
  {reader}: HealthContext,
  workoutId: string,
  type: SeriesType
): Promise<SeriesPoint[]> {
  return (await loadIfGranted(reader.getWorkoutSeries(workoutId, type))) ?? []
}
