import {useEffect} from 'react'

import {useServices} from '@service/services'
import {useAppSelector} from '@store/hooks'

import {republishSettings} from '../widgets/republishSettings'
import {useIsPro} from './useIsPro'
import {useWidgetSnapshot} from './useWidgetSnapshot'

/** Publishes the snapshot after each refresh and each change of a setting that it shows. Mount it once. */
export function useSnapshotPublishing(): void {
  const {snapshotPublisher} = useServices()
  const isPro = useIsPro()
  const stressAlerts = useAppSelector(state => state.config.stressAlerts)
  const {snapshot, query} = useWidgetSnapshot()
  const {isError} = query

  useEffect(() => {
    // A failed write leaves the previous snapshot, which shows its own time, until the next refresh.
    const ignoreFailure = (): void => {}
    if (snapshot) snapshotPublisher.publish(snapshot).catch(ignoreFailure)
    else if (isError) republishSettings(snapshotPublisher, {isPro, stressAlerts}).catch(ignoreFailure)
  }, [snapshotPublisher, snapshot, isError, isPro, stressAlerts])
}
