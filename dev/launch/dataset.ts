import {z} from 'zod/v3'

import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import {type DashboardConfig, dashboardConfigSchema} from '@data/models/config'
import {METRIC_TYPES} from '@data/models/metric'
import {overlapsRange, sortByStart} from '@domain/time/intervals'

import type {HealthStoreBehavior} from '../health/behavior'
import type {HealthData} from '../health/HealthData'
import {isoTimeSchema, parseInput} from './parseInput'

export interface Dataset {
  currentTime: number
  config: Partial<DashboardConfig>
  data: HealthData
  behavior: Partial<HealthStoreBehavior>
}

const metricTypeSchema = z.enum(METRIC_TYPES)
const recordSchema = z.object({start: isoTimeSchema, end: isoTimeSchema, sourceId: z.string()})
const optionalNumberSchema = z.number().optional()

const sampleSchema = recordSchema.extend({
  type: z.enum([...metricTypeSchema.exclude(['sleep', 'bmi']).options, 'height', 'distance']),
  value: z.number()
})

const workoutSchema = recordSchema.extend({
  id: z.string(),
  activityType: z.enum(Object.keys(ACTIVITIES) as [ActivityType]),
  isIndoor: z.boolean().optional(),
  notes: z.string().optional(),
  durationS: optionalNumberSchema,
  distanceM: optionalNumberSchema,
  energyKcal: optionalNumberSchema,
  elevGainM: optionalNumberSchema,
  avgHR: optionalNumberSchema,
  maxHR: optionalNumberSchema,
  avgCadence: optionalNumberSchema,
  avgPowerW: optionalNumberSchema,
  effortSaved: optionalNumberSchema,
  pauses: z.array(z.object({start: isoTimeSchema, end: isoTimeSchema.optional()})).optional(),
  route: z.array(z.object({lat: z.number(), lon: z.number(), altM: optionalNumberSchema, t: isoTimeSchema})).optional()
})

const datasetSchema = z.object({
  currentTime: isoTimeSchema,
  birthDate: isoTimeSchema.optional(),
  deniedTypes: z.union([z.literal('all'), z.array(metricTypeSchema)]).default([]),
  config: dashboardConfigSchema.partial().default({}),
  sources: z.array(z.object({id: z.string(), name: z.string()})),
  samples: z.array(sampleSchema),
  sleepIntervals: z.array(recordSchema.extend({stage: z.enum(['inBed', 'awake', 'asleep', 'core', 'deep', 'rem'])})),
  workouts: z.array(workoutSchema)
})

function toBehavior(deniedTypes: z.output<typeof datasetSchema>['deniedTypes']): Partial<HealthStoreBehavior> {
  if (deniedTypes === 'all') return {deniedReadTypes: 'all', deniedWriteTypes: 'all'}
  // Only Health Connect reports which types are denied.
  const platform = deniedTypes.length > 0 ? 'healthConnect' : 'healthKit'
  return {platform, deniedReadTypes: deniedTypes.filter(type => type !== 'bmi')}
}

export function parseDataset(json: unknown): Dataset {
  const {currentTime, deniedTypes, config, ...records} = parseInput(datasetSchema, json, 'dataset field')
  const samples = records.samples.flatMap(({type, ...sample}) => (type === 'distance' ? [] : [{type, ...sample}]))
  const distances = sortByStart(records.samples.filter(({type}) => type === 'distance'))
  const workouts = records.workouts.map(workout => {
    const distance = distances
      .filter(sample => sample.sourceId === workout.sourceId && overlapsRange(sample, workout.start, workout.end))
      .map(({start, end, value}) => ({start, end, value}))
    return {...workout, series: {distance}}
  })

  return {
    currentTime,
    config: {units: 'metric', language: 'en', ...config},
    data: {...records, samples, workouts},
    behavior: toBehavior(deniedTypes)
  }
}

export async function loadDataset(url: string): Promise<Dataset> {
  const response = await fetch(url)
  if (!response.ok) throw new Error(`The dataset request to ${url} failed with status ${response.status}.`)
  return parseDataset(await response.json())
}
