import {greatest, group} from 'd3-array'

import type {ActivityType} from '@data/models/activityTable'
import type {TimeInterval} from '@data/models/time'
import type {RoutePoint, RouteResult, SeriesPoint, SeriesType, Workout} from '@data/models/workout'
import {overlapsRange, sortByStart} from '@domain/time/intervals'

import {selectInRange} from './samples'

/** Below this count, the heart rate of the workout's source is taken for background readings or a summary. */
const MIN_OWN_POINT_COUNT = 10

export interface SourceSeriesPoint extends SeriesPoint {
  sourceId: string
}

/** Inverts a table of platform codes by activity. A code that is not listed maps to `other`. */
export function createActivityLookup(codes: Partial<Record<ActivityType, number[]>>): (code: number) => ActivityType {
  const entries = Object.entries(codes) as [ActivityType, number[]][]
  const activityTypes = new Map(entries.flatMap(([type, typeCodes]) => typeCodes.map(code => [code, type] as const)))
  return code => activityTypes.get(code) ?? 'other'
}

/** The libraries report a missing total or mean as 0. */
export function omitZero(value: number | undefined): number | undefined {
  return value !== undefined && Number.isFinite(value) && value > 0 ? value : undefined
}

export function selectWorkoutsStartingIn(workouts: Workout[], range: TimeInterval, now: number): Workout[] {
  return selectInRange(workouts, range, now).filter(workout => workout.start >= range.start)
}

/** The plausible points inside `workout`, clipped to it. */
export function selectSeriesPoints<T extends SeriesPoint>(points: T[], type: SeriesType, workout: TimeInterval): T[] {
  const minValue = type === 'heartRate' ? 1 : 0
  return points
    .filter(point => Number.isFinite(point.value) && point.value >= minValue && point.end >= point.start)
    .filter(point => overlapsRange(point, workout.start, point.start === point.end ? workout.end + 1 : workout.end))
    .map(point => ({...point, start: Math.max(point.start, workout.start), end: Math.min(point.end, workout.end)}))
}

/** The points of one source, never a mix: `preferredSourceId` if it has enough, else the source with the most. */
export function pickSourceSeries(points: SourceSeriesPoint[], preferredSourceId: string): SeriesPoint[] {
  const pointsBySource = group(points, point => point.sourceId)
  const ownPoints = pointsBySource.get(preferredSourceId) ?? []
  const sourcePoints =
    ownPoints.length >= MIN_OWN_POINT_COUNT
      ? ownPoints
      : greatest([ownPoints, ...pointsBySource.values()], candidate => candidate.length)
  return sortByStart((sourcePoints ?? []).map(({start, end, value}) => ({start, end, value})))
}

export function toRouteResult(points: RoutePoint[]): RouteResult {
  if (points.length === 0) return {status: 'none'}
  return {status: 'available', points: points.sort((first, second) => first.t - second.t)}
}
