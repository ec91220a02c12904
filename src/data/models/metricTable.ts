import type {AccentColor, IconName} from './appearance'
import type {MetricType} from './metric'

/** The canonical unit of stored values. `percent` runs from 0 to 100. */
export type MetricUnit =
  | 'count'
  | 'kcal'
  | 'minutes'
  | 'hours'
  | 'sleepMinutes'
  | 'bpm'
  | 'ms'
  | 'percent'
  | 'breathsPerMinute'
  | 'celsiusDelta'
  | 'kg'
  | 'bmi'
  | 'vo2'

export interface MetricDefinition {
  unit: MetricUnit
  /** How samples become a day's value: a total, a mean, the latest sample, or the main sleep. */
  aggregation: 'cumulative' | 'vital' | 'measurement' | 'sleep'
  fractionDigits: number
  chart: 'bars' | 'rangeBars' | 'divergingBars' | 'line'
  color: AccentColor
  icon: IconName
  /** True when the value keeps changing until midnight, so that averages leave today out. */
  isTodayIncomplete: boolean
  /** The direction that is shown as favourable. Null where a change has no single meaning. */
  favourableDirection: 'up' | 'down' | null
}

const TOTAL = {
  aggregation: 'cumulative',
  fractionDigits: 0,
  chart: 'bars',
  color: 'energy',
  isTodayIncomplete: true,
  favourableDirection: 'up'
} as const

const VITAL = {
  aggregation: 'vital',
  fractionDigits: 0,
  chart: 'line',
  color: 'heart',
  isTodayIncomplete: false,
  favourableDirection: null
} as const

const MEASUREMENT = {
  aggregation: 'measurement',
  fractionDigits: 1,
  chart: 'line',
  color: 'body',
  isTodayIncomplete: false,
  favourableDirection: null
} as const

export const METRICS: Record<MetricType, MetricDefinition> = {
  steps: {...TOTAL, unit: 'count', icon: 'shoe-print'},
  activeEnergy: {...TOTAL, unit: 'kcal', icon: 'fire'},
  exerciseMin: {...TOTAL, unit: 'minutes', icon: 'timer-outline'},
  standHours: {...TOTAL, unit: 'hours', icon: 'human-handsup'},
  daylightMin: {...TOTAL, unit: 'minutes', icon: 'white-balance-sunny'},
  heartRate: {...VITAL, unit: 'bpm', icon: 'pulse', chart: 'rangeBars', isTodayIncomplete: true},
  restingHR: {...VITAL, unit: 'bpm', icon: 'heart-outline', favourableDirection: 'down'},
  hrv: {...VITAL, unit: 'ms', icon: 'heart-pulse', favourableDirection: 'up'},
  spo2: {...VITAL, unit: 'percent', icon: 'water-outline', color: 'body'},
  respRate: {...VITAL, unit: 'breathsPerMinute', icon: 'lungs', color: 'body', fractionDigits: 1},
  skinTempDelta: {
    ...VITAL,
    unit: 'celsiusDelta',
    icon: 'thermometer',
    color: 'body',
    fractionDigits: 1,
    chart: 'divergingBars'
  },
  sleep: {
    unit: 'sleepMinutes',
    aggregation: 'sleep',
    fractionDigits: 0,
    chart: 'bars',
    color: 'sleep',
    icon: 'weather-night',
    isTodayIncomplete: false,
    favourableDirection: 'up'
  },
  weight: {...MEASUREMENT, unit: 'kg', icon: 'scale-bathroom'},
  bodyFat: {...MEASUREMENT, unit: 'percent', icon: 'percent-outline'},
  bmi: {...MEASUREMENT, unit: 'bmi', icon: 'human-male-height'},
  vo2max: {...MEASUREMENT, unit: 'vo2', icon: 'run-fast', color: 'heart', favourableDirection: 'up'}
}
