import {getCalendars, getLocales} from 'expo-localization'

import {resolveLocaleSettings} from '@i18n/localeSettings'
import {createLocalization} from '@i18n/localization'
import {createHealthContext} from '@queries/core/healthContext'
import {loadSnapshotContent} from '@queries/snapshot/loadSnapshotContent'
import {loadCurrentStressInputs} from '@queries/stress/loadStressInputs'
import type {Services} from '@service/services'
import {selectIsPro} from '@store/entitlementSlice'
import {loadStore} from '@store/loadStore'

import {buildSnapshot} from '../widgets/buildSnapshot'
import {deliverStressAlert} from './deliverStressAlert'

/**
 * Evaluates the stress rule and publishes the snapshot, without React. It uses the running app's store when there is
 * one. Resolves to false when a step failed; the other step still runs.
 */
export async function refreshInBackground(services: Services): Promise<boolean> {
  const store = await loadStore(services)
  if (!store.getState().profile.hasCompletedOnboarding) return true

  const context = createHealthContext(services.healthStore, store, services.clock.now())
  // Without this grant, Health Connect hides other apps' records, which would read as missing data.
  if (!(await context.reader.getAccessStatus()).canReadInBackground) return true

  const {config} = store.getState()
  const localization = createLocalization(resolveLocaleSettings(config, getLocales(), getCalendars()[0]))

  async function checkStress(): Promise<void> {
    if (!config.stressAlerts) return
    const inputs = await loadCurrentStressInputs(context)
    if (inputs) await deliverStressAlert(services, store, inputs, localization)
  }

  async function publishSnapshot(): Promise<void> {
    const isPro = selectIsPro(store.getState(), context.now)
    const content = await loadSnapshotContent(context, config.starMetric, isPro)
    // The app was opened and a setting changed during the read, so the app publishes.
    if (store.getState().config !== config) return
    await services.snapshotPublisher.publish(
      buildSnapshot(content, {isPro, stressAlerts: config.stressAlerts}, localization)
    )
  }

  const results = await Promise.allSettled([checkStress(), publishSnapshot()])
  await store.save()
  return results.every(result => result.status === 'fulfilled')
}
