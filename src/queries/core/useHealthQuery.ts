import {nanoid, weakMapMemoize} from '@reduxjs/toolkit'
import {hashKey, type QueryKey, useQuery, type UseQueryResult} from '@tanstack/react-query'
import {shallowEqual} from 'react-redux'

import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'
import {useServices} from '@service/services'
import {createScoreCache} from '@store/createScoreCache'
import {useAppSelector, useAppStore} from '@store/hooks'

import {type HealthContext, selectHealthSettings} from './healthContext'
import {HEALTH_KEY_PREFIX} from './queryKeys'
import {getSharedReader} from './sharedReader'
import {useLocalDate} from './useToday'

/** HealthKit reports a locked store for a moment at launch. */
const MAX_LOCKED_RETRY_COUNT = 2

/** A query key is serialized on every render, and the ratings grow with the history. This stands for them in the key. */
const getRatingsRevision = weakMapMemoize((_effortRatings: object) => nanoid())

interface HealthQueryOptions {
  enabled?: boolean
}

/**
 * Runs `loader` once for each `key`, date and settings, and again after a refresh. `key` must hold every other input.
 * The result of `loader` must not be `undefined`.
 */
export function useHealthQuery<Data>(
  key: QueryKey,
  loader: (context: HealthContext) => Promise<Data>,
  {enabled = true}: HealthQueryOptions = {}
): UseQueryResult<Data> {
  const {healthStore, clock} = useServices()
  const store = useAppStore()
  const localDate = useLocalDate()
  const settings = useAppSelector(selectHealthSettings, shallowEqual)
  const subjectKey = [...HEALTH_KEY_PREFIX, localDate, key]

  return useQuery<Data>({
    queryKey: [...subjectKey, {...settings, effortRatings: getRatingsRevision(settings.effortRatings)}],
    queryFn: ({client}) => {
      const reader = getSharedReader(client, healthStore)
      const scoreCache = createScoreCache(store)
      // A load that outlasts a refresh can mix rows from before and after a change of access, so it stores nothing.
      const saveEntries: typeof scoreCache.saveEntries = (table, entries) => {
        if (reader === getSharedReader(client, healthStore)) scoreCache.saveEntries(table, entries)
      }
      return loader({
        reader,
        settings,
        scoreCache: {...scoreCache, saveEntries},
        now: clock.now(),
        today: localDate.today
      })
    },
    // A change of settings keeps the last result while it is recalculated. Another day or key never does.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(subjectKey) ? previousData : undefined,
    retry: (failureCount, error) => getHealthErrorCode(error) === 'locked' && failureCount < MAX_LOCKED_RETRY_COUNT,
    staleTime: Infinity,
    enabled
  })
}
