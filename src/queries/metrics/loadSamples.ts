import type {HealthSample} from '@data/models/sample'
import type {DayRange} from '@data/models/time'
import type {MeasurementType, VitalType} from '@domain/metrics/metricTypes'
import {toTimeInterval} from '@domain/time/days'

import type {HealthContext} from '../core/healthContext'
import {loadSourceOrder} from '../sources/loadSourceOrder'
import {readSamples} from '../sources/storeReads'

/** Types with few enough samples to read them raw over many days. */
type SparseType = Exclude<VitalType, 'heartRate'> | MeasurementType

export interface SourcedSamples {
  samples: HealthSample[]
  /** The enabled sources, first source first. It may list a source without a sample in the range. */
  sourceIds: string[]
}

/** The samples that end in `range`, of the enabled sources or only of `sourceId`. */
export async function loadSamples(
  context: HealthContext,
  type: SparseType,
  range: DayRange,
  sourceId?: string
): Promise<SourcedSamples> {
  const read = await readSamples(context, type, range)
  const sourceIds = await loadSourceOrder(context, read, sourceId)
  const {start, end} = toTimeInterval(range)
  const samples = read.rows.filter(row => row.end >= start && row.end < end && sourceIds.includes(row.sourceId))
  return {samples, sourceIds}
}
