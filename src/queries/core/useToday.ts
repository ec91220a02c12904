import {useQuery} from '@tanstack/react-query'

import type {DayKey} from '@data/models/time'
import {toDayKey} from '@domain/time/days'
import type {Clock} from '@service/clock/Clock'
import {useServices} from '@service/services'

import {LOCAL_DATE_KEY} from './queryKeys'

/** Everything that decides which day a time belongs to. */
export interface LocalDate {
  today: DayKey
  utcOffsetMin: number
}

export function readLocalDate(clock: Clock): LocalDate {
  const now = new Date(clock.now())
  return {today: toDayKey(now), utcOffsetMin: -now.getTimezoneOffset()}
}

/** The date as of the last refresh. It lives in the query cache, so that all components change day in one render. */
export function useLocalDate(): LocalDate {
  const {clock} = useServices()
  const getLocalDate = (): LocalDate => readLocalDate(clock)
  return useQuery({
    queryKey: LOCAL_DATE_KEY,
    queryFn: getLocalDate,
    initialData: getLocalDate,
    staleTime: Infinity,
    gcTime: Infinity
  }).data
}

export function useToday(): DayKey {
  return useLocalDate().today
}
