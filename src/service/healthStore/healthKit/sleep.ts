import type {SleepInterval, SleepStage} from '@data/models/sleep'
import type {TimeInterval} from '@data/models/time'

import {selectInRange} from '../common/samples'
import {toDateFilter} from './dateFilter'
import type {HealthKitClient} from './HealthKitClient'
import {SLEEP} from './identifiers'
import {toSampleOrigin} from './sources'

/** By `HKCategoryValueSleepAnalysis`. */
const STAGES: Partial<Record<number, SleepStage>> = {
  0: 'inBed',
  1: 'asleep',
  2: 'awake',
  3: 'core',
  4: 'deep',
  5: 'rem'
}

export async function listSleepIntervals(client: HealthKitClient, range: TimeInterval): Promise<SleepInterval[]> {
  const samples = await client.read(SLEEP, library =>
    library.queryCategorySamples(SLEEP, {filter: toDateFilter(range), limit: 0})
  )
  const intervals = samples.flatMap(sample => {
    const stage = STAGES[sample.value]
    return stage ? {stage, ...toSampleOrigin(sample)} : []
  })
  return selectInRange(intervals, range, client.getTime())
}
