import {z} from 'zod/v3'

import {dashboardConfigSchema} from '@data/models/config'

import {isoTimeSchema, parseInput} from './parseInput'
import {BILLING_SCENARIO_NAMES, SCENARIO_NAMES} from './scenarios'

const flagSchema = z.enum(['0', '1']).transform(flag => flag === '1')

const launchOptionsSchema = z
  .object({
    scenario: z.enum(SCENARIO_NAMES),
    dataset: z.string(),
    pro: flagSchema,
    onboarding: flagSchema,
    language: dashboardConfigSchema.shape.language,
    units: dashboardConfigSchema.shape.units,
    billing: z.enum(BILLING_SCENARIO_NAMES),
    time: isoTimeSchema
  })
  .partial()

export type LaunchOptions = z.output<typeof launchOptionsSchema>

/** Launch options as text, the way a URL carries them. */
export type LaunchParameters = Record<string, string>

/** A numeric `time` is a route parameter of the app, which identifies a measurement. */
export function isLaunchParameter(name: string, value: string): boolean {
  return name in launchOptionsSchema.shape && !(name === 'time' && /^\d+$/.test(value))
}

export function parseLaunchOptions(parameters: LaunchParameters): LaunchOptions {
  // A query string decodes the plus sign of a time zone offset as a space.
  return parseInput(launchOptionsSchema, {...parameters, time: parameters.time?.replace(' ', '+')}, 'parameter')
}
