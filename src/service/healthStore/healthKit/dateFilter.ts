import type {DateFilter} from '@kingstinct/react-native-healthkit'

import type {TimeInterval} from '@data/models/time'

/** Matches the samples that overlap `range`. */
export function toDateFilter(range: TimeInterval): {date: DateFilter} {
  return {date: {startDate: new Date(range.start), endDate: new Date(range.end)}}
}
