import {z} from 'zod/v3'

import {METRIC_TYPES} from './metric'

export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt', 'ja'] as const

export type Language = (typeof LANGUAGES)[number]

export type UnitSystem = 'metric' | 'imperial'

export const MAX_HR_LIMITS = {min: 120, max: 230}
export const RESTING_HR_LIMITS = {min: 30, max: 110}
export const RING_GOAL_LIMITS = {
  activeEnergy: {min: 50, max: 5000},
  exerciseMin: {min: 5, max: 600},
  standHours: {min: 1, max: 24},
  steps: {min: 500, max: 100_000}
}

function createIntegerSchema({min, max}: {min: number; max: number}): z.ZodNumber {
  return z.number().int().min(min).max(max)
}

const metricTypeSchema = z.enum(METRIC_TYPES)
const sourceIdsByMetricSchema = z.record(metricTypeSchema, z.array(z.string()))

export const dashboardConfigSchema = z.object({
  cardOrder: z.array(metricTypeSchema),
  hiddenCards: z.array(metricTypeSchema),
  starMetric: metricTypeSchema,
  units: z.enum(['system', 'metric', 'imperial']),
  language: z.enum(['system', ...LANGUAGES]),
  appearance: z.enum(['system', 'light', 'dark']),
  sourcePriority: sourceIdsByMetricSchema,
  disabledSources: sourceIdsByMetricSchema,
  maxHR: createIntegerSchema(MAX_HR_LIMITS).optional(),
  restingHR: createIntegerSchema(RESTING_HR_LIMITS).optional(),
  ringGoals: z.object({
    activeEnergy: createIntegerSchema(RING_GOAL_LIMITS.activeEnergy),
    exerciseMin: createIntegerSchema(RING_GOAL_LIMITS.exerciseMin),
    standHours: createIntegerSchema(RING_GOAL_LIMITS.standHours),
    steps: createIntegerSchema(RING_GOAL_LIMITS.steps)
  }),
  stressAlerts: z.boolean()
})

export type DashboardConfig = z.infer<typeof dashboardConfigSchema>

export const DEFAULT_CONFIG: DashboardConfig = {
  cardOrder: [...METRIC_TYPES],
  hiddenCards: [],
  starMetric: 'sleep',
  units: 'system',
  language: 'system',
  appearance: 'system',
  sourcePriority: {},
  disabledSources: {},
  ringGoals: {activeEnergy: 500, exerciseMin: 30, standHours: 12, steps: 8000},
  stressAlerts: false
}
