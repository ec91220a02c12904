import {z} from 'zod/v3'

import {type DashboardConfig, dashboardConfigSchema, DEFAULT_CONFIG} from '@data/models/config'
import {completeCardOrder} from '@domain/dashboard/cardOrder'

import {type ConfigFileError, toConfigFileError} from './configFileError'

export const MAX_CONFIG_FILE_KB = 256

const CONFIG_FILE_VERSION = 1

const {appearance, disabledSources, ringGoals} = dashboardConfigSchema.shape
const headerSchema = z.object({version: z.union([z.number(), z.string()])}).passthrough()
// Strict, so that a misspelt optional field is reported instead of dropped.
const settingsSchema = dashboardConfigSchema
  .extend({
    appearance: appearance.default(DEFAULT_CONFIG.appearance),
    disabledSources: disabledSources.default(DEFAULT_CONFIG.disabledSources),
    ringGoals: ringGoals.strict().default(DEFAULT_CONFIG.ringGoals)
  })
  .strict()

export type ConfigFileResult = {config: DashboardConfig} | {error: ConfigFileError}

/** Writes the fields of the schema only. The store's state also carries redux-persist's `_persist`. */
export function serializeConfig(config: DashboardConfig): string {
  return `${JSON.stringify({version: CONFIG_FILE_VERSION, ...dashboardConfigSchema.parse(config)}, null, 2)}\n`
}

/** Undefined when `text` is not JSON. `trim` also removes a byte order mark. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim())
  } catch {
    return undefined
  }
}

export function parseConfigFile(text: string): ConfigFileResult {
  const json = parseJson(text)
  if (json === undefined) return {error: {cause: 'notJson'}}

  const header = headerSchema.safeParse(json)
  if (!header.success) return {error: {cause: 'notConfig'}}

  const {version, ...fields} = header.data
  if (typeof version === 'string') return {error: {cause: 'invalidValue', subject: 'version'}}
  if (version !== CONFIG_FILE_VERSION) return {error: {cause: 'wrongVersion', subject: String(version)}}

  const settings = settingsSchema.safeParse(fields)
  if (!settings.success) return {error: toConfigFileError(settings.error.issues)}

  const {cardOrder, hiddenCards} = settings.data
  return {config: {...settings.data, cardOrder: completeCardOrder(cardOrder), hiddenCards: [...new Set(hiddenCards)]}}
}
