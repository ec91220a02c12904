import type {TimeInterval} from '@data/models/time'

/** Sorts `intervals` in place. */
export function sortByStart<T extends TimeInterval>(intervals: T[]): T[] {
  return intervals.sort((first, second) => first.start - second.start)
}

/** `from` is included and `to` is excluded, also for an interval without duration. */
export function overlapsRange({start, end}: TimeInterval, from: number, to: number): boolean {
  return start < to && (end > from || start >= from)
}

/** The time that both intervals cover. It is negative when a gap lies between them. */
export function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.min(first.end, second.end) - Math.max(first.start, second.start)
}
