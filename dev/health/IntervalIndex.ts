import {bisector, max} from 'd3-array'

import type {TimeInterval} from '@data/models/time'
import {overlapsRange, sortByStart} from '@domain/time/intervals'

const startBisector = bisector((record: TimeInterval) => record.start)

/** Records sorted by start, so that a range read costs a bisection plus the records that it returns. */
export class IntervalIndex<Item extends TimeInterval> {
  records: Item[] = []
  private maxDurationMs = 0

  add(records: readonly Item[]): void {
    this.records = sortByStart(this.records.concat(records))
    this.maxDurationMs = Math.max(this.maxDurationMs, max(records, ({start, end}) => end - start) ?? 0)
  }

  remove(predicate: (record: Item) => boolean): void {
    this.records = this.records.filter(record => !predicate(record))
  }

  listOverlapping(from: number, to: number): Item[] {
    return this.records
      .slice(startBisector.left(this.records, from - this.maxDurationMs), startBisector.left(this.records, to))
      .filter(record => overlapsRange(record, from, to))
  }
}
