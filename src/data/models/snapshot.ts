import {z} from 'zod/v3'

import {METRIC_TYPES} from './metric'
import {stressThresholdsSchema} from './stress'

/** Native code ignores a snapshot of another version. Raise it when a field is removed or changes its meaning. */
export const SNAPSHOT_VERSION = 1

/** `#RRGGBB` for each appearance. */
const colorSchema = z.object({light: z.string(), dark: z.string()})

/** One number with its unit. "7 h 36 min" has two parts. */
const valuePartSchema = z.object({value: z.string(), unit: z.string()})

const metricTypeSchema = z.enum(METRIC_TYPES)

/** Without a value, `parts` is empty and `caption` gives the reason. */
const metricSchema = z.object({
  type: metricTypeSchema,
  value: z.number().optional(),
  unit: z.string(),
  label: z.string(),
  parts: z.array(valuePartSchema),
  caption: z.string().optional(),
  /** Replaces a `caption` of "Yesterday" from `staleAt` on. */
  staleCaption: z.string().optional(),
  color: colorSchema,
  url: z.string()
})

/** `fraction` runs from 0 to 1. */
const ringSchema = z.object({label: z.string(), fraction: z.number(), text: z.string(), color: colorSchema})

const trendSchema = z.object({
  type: metricTypeSchema,
  deltaPct: z.number(),
  label: z.string(),
  changeText: z.string(),
  sentence: z.string(),
  color: colorSchema,
  url: z.string()
})

/**
 * `caption` may say "Today"; `staleCaption` gives the date.
 * `routeOutline` has one trimmed, shifted encoded polyline for each continuous part of the route.
 */
const workoutSchema = z.object({
  type: z.string(),
  durationS: z.number(),
  distanceM: z.number().optional(),
  label: z.string(),
  parts: z.array(valuePartSchema),
  caption: z.string(),
  staleCaption: z.string(),
  routeOutline: z.array(z.string()),
  color: colorSchema,
  url: z.string()
})

/** Without a score, `label` gives the reason. */
const readinessSchema = z.object({score: z.number().optional(), label: z.string(), color: colorSchema})

const textsSchema = z.object({
  today: z.string(),
  trends: z.string(),
  lastWorkout: z.string(),
  readiness: z.string(),
  workouts: z.string(),
  vitals: z.string(),
  steps: z.string(),
  updated: z.string(),
  staleUpdated: z.string(),
  stale: z.string(),
  locked: z.string(),
  noTrends: z.string(),
  noWorkouts: z.string(),
  stressTitle: z.string(),
  stressBody: z.string()
})

const linksSchema = z.object({dashboard: z.string(), workouts: z.string(), paywall: z.string()})

/** What the widgets and watch apps display. All text is localized, and times are epoch milliseconds. */
export const widgetSnapshotSchema = z.object({
  version: z.number().int().min(SNAPSHOT_VERSION).max(SNAPSHOT_VERSION),
  updatedAt: z.number(),
  /** The end of the day that the values describe. */
  staleAt: z.number(),
  isPro: z.boolean(),
  star: metricSchema,
  rings: z.array(ringSchema),
  trends: z.array(trendSchema),
  lastWorkout: workoutSchema.optional(),
  recentWorkouts: z.array(workoutSchema),
  readiness: readinessSchema,
  vitals: z.array(metricSchema),
  /** Absent while alerts are off or the baseline is incomplete. */
  stressThresholds: stressThresholdsSchema.optional(),
  texts: textsSchema,
  links: linksSchema
})

/** The nested schemas, by the name of the Swift and Kotlin type that is generated from each. */
export const SNAPSHOT_DEFINITIONS = {
  SnapshotColor: colorSchema,
  SnapshotValuePart: valuePartSchema,
  SnapshotMetricType: metricTypeSchema,
  SnapshotMetric: metricSchema,
  SnapshotRing: ringSchema,
  SnapshotTrend: trendSchema,
  SnapshotWorkout: workoutSchema,
  SnapshotReadiness: readinessSchema,
  SnapshotTexts: textsSchema,
  SnapshotLinks: linksSchema,
  StressThresholds: stressThresholdsSchema
}

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>
export type SnapshotColor = z.infer<typeof colorSchema>
export type SnapshotMetric = z.infer<typeof metricSchema>
export type SnapshotWorkout = z.infer<typeof workoutSchema>
