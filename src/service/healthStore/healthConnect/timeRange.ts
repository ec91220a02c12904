import type {ReadRecordsOptions} from 'react-native-health-connect'

import type {TimeInterval} from '@data/models/time'

type TimeRangeFilter = ReadRecordsOptions['timeRangeFilter']

export function toTimeRangeFilter({start, end}: TimeInterval): TimeRangeFilter {
  return {operator: 'between', startTime: new Date(start).toISOString(), endTime: new Date(end).toISOString()}
}

export function toBeforeFilter(time: number): TimeRangeFilter {
  return {operator: 'before', endTime: new Date(time).toISOString()}
}

export function parseInterval({startTime, endTime}: {startTime: string; endTime: string}): TimeInterval {
  return {start: Date.parse(startTime), end: Date.parse(endTime)}
}

export function parseInstant({time}: {time: string}): TimeInterval {
  const start = Date.parse(time)
  return {start, end: start}
}
