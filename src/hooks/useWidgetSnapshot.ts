import {useMemo} from 'react'
import type {UseQueryResult} from '@tanstack/react-query'

import type {WidgetSnapshot} from '@data/models/snapshot'
import {useLocalization} from '@i18n/localization'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadSnapshotContent, type SnapshotContent} from '@queries/snapshot/loadSnapshotContent'
import {useAppSelector} from '@store/hooks'

import {buildSnapshot} from '../widgets/buildSnapshot'
import {useIsPro} from './useIsPro'

/** The snapshot for the current settings. A failed refresh keeps it. Undefined before the first result. */
export function useWidgetSnapshot(): {snapshot: WidgetSnapshot | undefined; query: UseQueryResult<SnapshotContent>} {
  const localization = useLocalization()
  const isPro = useIsPro()
  const starMetric = useAppSelector(state => state.config.starMetric)
  const stressAlerts = useAppSelector(state => state.config.stressAlerts)
  const isOnboarded = useAppSelector(state => state.profile.hasCompletedOnboarding)

  const query = useHealthQuery(
    ['snapshot', starMetric, isPro],
    context => loadSnapshotContent(context, starMetric, isPro),
    {
      enabled: isOnboarded
    }
  )
  const snapshot = useMemo(
    () => query.data && buildSnapshot(query.data, {isPro, stressAlerts}, localization),
    [query.data, isPro, stressAlerts, localization]
  )
  return {snapshot, query}
}
