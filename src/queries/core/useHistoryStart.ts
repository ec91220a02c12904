import type {UseQueryResult} from '@tanstack/react-query'

import {useHealthQuery} from './useHealthQuery'

/** The earliest readable time, or null when the whole history is readable. */
export function useHistoryStart(): UseQueryResult<number | null> {
  return useHealthQuery(['historyStart'], ({reader}) => reader.getHistoryStart())
}
