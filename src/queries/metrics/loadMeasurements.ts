import type {HealthSample} from '@data/models/sample'
import type {DayKey, DayRange} from '@data/models/time'
import type {MeasurementType} from '@domain/metrics/metricTypes'
import {mergeMeasurements} from '@domain/sources/mergeMeasurements'
import {getSourcePreferences} from '@domain/sources/sourcePreferences'
import {getDayEnd, isDayInRange, padDayRange, shiftDay, toDayKey} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {getRecentRange} from '../core/readRange'
import {loadSourceOrder} from '../sources/loadSourceOrder'
import {readLatestSamples} from '../sources/storeReads'
import {loadSamples} from './loadSamples'

/** The measurements in `range`, ascending. One that several sources wrote is listed once. */
export async function loadMeasurements(
  context: HealthContext,
  type: MeasurementType,
  range: DayRange,
  sourceId?: string
): Promise<HealthSample[]> {
  // A duplicate can lie on the other side of midnight.
  const {samples, sourceIds} = await loadSamples(context, type, padDayRange(range), sourceId)
  return mergeMeasurements(samples, sourceIds).filter(sample => isDayInRange(toDayKey(sample.end), range))
}

/** Undefined when the store needs no filter. */
async function loadEnabledSourceIds(context: HealthContext, type: MeasurementType): Promise<string[] | undefined> {
  const {disabledIds} = getSourcePreferences(context.settings, type)
  if (disabledIds.length === 0) return undefined
  return (await context.reader.listSources(type)).map(({id}) => id).filter(id => !disabledIds.includes(id))
}

/** The latest measurement on or before `day`, however old. */
export async function loadLatestMeasurement(
  context: HealthContext,
  type: MeasurementType,
  day: DayKey,
  sourceId?: string
): Promise<HealthSample | null> {
  // One day less than the recent range, so that the padded read is the shared one.
  const firstDay = shiftDay(getRecentRange(type, day).firstDay, 1)
  const recentMeasurement = (await loadMeasurements(context, type, {firstDay, lastDay: day}, sourceId)).at(-1)
  if (recentMeasurement) return recentMeasurement

  const sourceIds = sourceId === undefined ? await loadEnabledSourceIds(context, type) : [sourceId]
  const read = await readLatestSamples(context, type, day, sourceIds)
  return mergeMeasurements(read.rows, await loadSourceOrder(context, read, sourceId)).at(-1) ?? null
}

/** Every height, ascending. BMI may need the earliest one, and people record few. */
export function loadHeights({reader, today}: HealthContext): Promise<HealthSample[]> {
  return reader.query('height', 0, getDayEnd(today))
}
