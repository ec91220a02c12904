import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import {createEntries, type MeasurementEntry, selectListedSamples} from '@domain/body/entries'
import {getDayStart, getTrailingRange, isDayInRange, padDayRange, toDayKey} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import {loadSamples} from '@queries/metrics/loadSamples'

export interface EntryList {
  /** Newest first. */
  entries: MeasurementEntry[]
  hasMore: boolean
}

/** The first window lies inside the read that the dashboard has already made. */
const FIRST_WINDOW_DAY_COUNT = 90
const WINDOW_DAY_COUNT = 365

async function loadWindow(
  context: HealthContext,
  type: WritableType,
  range: DayRange,
  sourceId?: string
): Promise<HealthSample[]> {
  // A duplicate can lie on the other side of the window's edge.
  const {samples, sourceIds} = await loadSamples(context, type, padDayRange(range), sourceId)
  return selectListedSamples(samples, sourceIds).filter(sample => isDayInRange(toDayKey(sample.end), range))
}

/** The window that ends at the latest sample before `range`, so that a gap of years costs one call. */
async function findEarlierWindow(
  {reader}: HealthContext,
  type: WritableType,
  range: DayRange
): Promise<DayRange | null> {
  const rangeStart = getDayStart(range.firstDay)
  const sample = (await reader.listLatestSamples(type, rangeStart)).at(-1)
  return sample ? getTrailingRange(toDayKey(Math.min(sample.end, rangeStart - 1)), WINDOW_DAY_COUNT) : null
}

/** The latest `entryCount` entries. The reader holds the windows it has read, so a larger count reads only older ones. */
export async function loadEntries(
  context: HealthContext,
  type: WritableType,
  entryCount: number,
  sourceId?: string
): Promise<EntryList> {
  const samples: HealthSample[] = []
  let range: DayRange | null = getTrailingRange(context.today, FIRST_WINDOW_DAY_COUNT)
  while (range) {
    samples.push(...(await loadWindow(context, type, range, sourceId)).reverse())
    // One more sample than `entryCount` gives the last entry its change.
    range = samples.length > entryCount ? null : await findEarlierWindow(context, type, range)
  }
  return {entries: createEntries(samples).slice(0, entryCount), hasMore: samples.length > entryCount}
}
