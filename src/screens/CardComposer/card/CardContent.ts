import type {ActivityDefinition} from '@data/models/activityTable'
import type {Coordinate} from '@data/models/route'
import type {WorkoutMetric} from '@i18n/format/workoutMetrics'

export interface CardBar {
  label: string
  value: string
  /** From 0 to 1. */
  lengthRatio: number
  fill: string
}

export interface CardBreakdown {
  kind: 'splits' | 'zones'
  labelHeading: string
  valueHeading: string
  bars: CardBar[]
}

/** What a template draws. Every text is already localized. */
export interface CardContent {
  title: string
  date: string
  activity: ActivityDefinition
  /** One to four. The first is the headline. */
  metrics: WorkoutMetric[]
  /** Empty without a route, and when the map is switched off. */
  outline: Coordinate[][]
  /** The splits, else the time in zones, else null. */
  breakdown: CardBreakdown | null
}
