import {extent, group, range} from 'd3-array'

import type {HealthSample, ValueRange} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'

export interface TimeSlot extends TimeInterval {
  /** The lowest and highest sample, or null for a slot without one. */
  range: ValueRange | null
}

/** Splits `interval` into slots of `slotMs`. A sample counts in the slot in which it ends. */
export function groupIntoSlots(samples: readonly HealthSample[], interval: TimeInterval, slotMs: number): TimeSlot[] {
  const samplesBySlot = group(samples, sample => Math.floor((sample.end - interval.start) / slotMs))

  return range(interval.start, interval.end, slotMs).map((start, index) => {
    const [low, high] = extent(samplesBySlot.get(index) ?? [], sample => sample.value)
    return {start, end: start + slotMs, range: low === undefined ? null : {low, high}}
  })
}
