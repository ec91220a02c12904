/** Every metric, in the default order of the dashboard cards. */
export const METRIC_TYPES = [
  'sleep',
  'restingHR',
  'steps',
  'hrv',
  'activeEnergy',
  'exerciseMin',
  'weight',
  'heartRate',
  'standHours',
  'daylightMin',
  'spo2',
  'respRate',
  'skinTempDelta',
  'bodyFat',
  'bmi',
  'vo2max'
] as const

export type MetricType = (typeof METRIC_TYPES)[number]

/** Types that the health store returns as samples. Sleep has its own call, and BMI is computed. */
export type SampleType = Exclude<MetricType, 'sleep' | 'bmi'> | 'height'

export const WRITABLE_TYPES = ['weight', 'bodyFat', 'height'] as const

export type WritableType = (typeof WRITABLE_TYPES)[number]

export function isMetricType(value: unknown): value is MetricType {
  return METRIC_TYPES.some(type => type === value)
}
