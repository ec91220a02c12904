import {shallowEqual} from 'react-redux'

import {evaluateStress} from '@domain/stress/stressRule'
import type {Localization} from '@i18n/localization'
import type {StressInputs} from '@queries/stress/loadStressInputs'
import type {Services} from '@service/services'
import type {AppStore} from '@store/loadStore'
import {recordStressAlert} from '@store/stressAlertsSlice'

/** Posts an alert when the rule fires and the phone is the sender. */
export async function deliverStressAlert(
  {clock, notifications, snapshotPublisher}: Services,
  store: AppStore,
  {signals, thresholds}: StressInputs,
  {t}: Localization
): Promise<void> {
  if ((await snapshotPublisher.isWatchSendingAlerts()) || !(await notifications.hasPermission())) return

  // No `await` lies between reading and recording the last alert, so concurrent evaluations notify once.
  const {config, stressAlerts} = store.getState()
  if (!config.stressAlerts) return
  const storedAlert = stressAlerts.lastAlert ?? null
  const {shouldNotify, lastAlert} = evaluateStress(signals, thresholds, storedAlert, clock.now())
  if (!lastAlert || shallowEqual(lastAlert, storedAlert)) return
  store.dispatch(recordStressAlert(lastAlert))

  // An alert that is not on disk could repeat after a restart.
  const isSaved = await store.save()
  if (!shouldNotify || !isSaved) return
  await notifications.post({
    title: t('widgets.stress.notificationTitle'),
    body: t('widgets.stress.notificationBody'),
    channelName: t('widgets.stress.title')
  })
}
