import {ACTIVITIES} from '@data/models/activityTable'
import type {RoutePoint, SeriesPoint, SeriesType, Workout} from '@data/models/workout'

import {type BestEffort, findBestEfforts} from './bestEfforts'
import {type ChartPoint, downsampleSeries} from './chartSeries'
import {createDistanceCurve, type DistanceCurve} from './distanceCurve'
import {createElevationProfile, type ElevationProfile} from './elevation'
import {getActiveIntervals, getTotalActiveMs} from './pauses'
import {createRouteSegments, type RouteSegment} from './routeSegments'
import {deriveSpeedSeries} from './speedSeries'
import {createHeartRateSeries, createStepSeries, type StepSeries} from './stepSeries'
import {summarizeWorkout, type WorkoutSummary} from './summary'
import {cleanRoute, type Track} from './track'

/** Slower movement is a standstill, whose pace is undefined. A speed chart shows it as zero. */
const MIN_SPEED_MPS = {pace: 0.4, swimPace: 0.2, speed: 0}
const MIN_CHART_SAMPLE_COUNT = 2
const MIN_SPEED_SAMPLE_COUNT = 10

export const CHART_TYPES = ['heartRate', 'speed', 'elevation', 'cadence', 'power'] as const

export type ChartType = (typeof CHART_TYPES)[number]

export interface WorkoutRecording {
  workout: Workout
  route: readonly RoutePoint[]
  series: Record<SeriesType, readonly SeriesPoint[]>
}

export interface AnalyzedRoute {
  track: Track
  segments: RouteSegment[]
}

/** Everything about a workout that depends on no setting. Splits and zones are derived from it. */
export interface WorkoutAnalysis {
  summary: WorkoutSummary
  activeMs: number
  heartRate: StepSeries
  distance: DistanceCurve | null
  elevation: ElevationProfile | null
  route: AnalyzedRoute | null
  /** Empty for a chart whose values were not recorded. */
  charts: Record<ChartType, ChartPoint[]>
  bestEfforts: BestEffort[]
}

function selectSpeedSeries({workout, series}: WorkoutRecording, distance: DistanceCurve | null): StepSeries {
  const minSpeedMps = MIN_SPEED_MPS[ACTIVITIES[workout.activityType].speedStyle]
  return distance && series.speed.length < MIN_SPEED_SAMPLE_COUNT
    ? deriveSpeedSeries(distance, minSpeedMps)
    : createStepSeries(workout, series.speed, minSpeedMps)
}

function toAltitudeSeries({timesMs, altitudesM}: ElevationProfile): StepSeries {
  return {startsMs: timesMs, endsMs: timesMs.slice(1).concat(timesMs.slice(-1)), values: altitudesM}
}

/** Takes time linear in the number of points and samples. */
export function analyzeWorkout(recording: WorkoutRecording): WorkoutAnalysis {
  const {workout, route, series} = recording
  const activeMs = getTotalActiveMs(getActiveIntervals(workout))
  const track = cleanRoute(workout, route)
  const distance = createDistanceCurve(workout, series.distance, track)
  // Altitudes of a swim are GPS noise.
  const elevation = track && workout.activityType !== 'swimming' ? createElevationProfile(track) : null
  const heartRate = createHeartRateSeries(workout, series.heartRate)
  const cadence = createStepSeries(workout, series.cadence)
  const power = createStepSeries(workout, series.power)

  const createChart = (values: StepSeries | null): ChartPoint[] =>
    values && values.values.length >= MIN_CHART_SAMPLE_COUNT ? downsampleSeries(values, activeMs) : []

  return {
    summary: summarizeWorkout(workout, {distance, elevation, heartRate, cadence, power}),
    activeMs,
    heartRate,
    distance,
    elevation,
    route: track && {track, segments: createRouteSegments(track, heartRate)},
    charts: {
      heartRate: createChart(heartRate),
      speed: createChart(selectSpeedSeries(recording, distance)),
      elevation: createChart(elevation && toAltitudeSeries(elevation)),
      cadence: createChart(cadence),
      power: createChart(power)
    },
    bestEfforts: distance && workout.activityType === 'running' ? findBestEfforts(distance) : []
  }
}
