import {useEffect} from 'react'

import {useLocalization} from '@i18n/localization'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {loadCurrentStressInputs} from '@queries/stress/loadStressInputs'
import {useServices} from '@service/services'
import {useAppSelector, useAppStore} from '@store/hooks'

import {deliverStressAlert} from '../tasks/deliverStressAlert'

/** Evaluates the stress rule after each refresh while alerts are on. Mount it once. */
export function useStressAlerts(): void {
  const services = useServices()
  const store = useAppStore()
  const localization = useLocalization()
  const enabled = useAppSelector(state => state.config.stressAlerts && state.profile.hasCompletedOnboarding)
  const {data, dataUpdatedAt, isFetching, isError} = useHealthQuery(['stressInputs'], loadCurrentStressInputs, {
    enabled
  })

  useEffect(() => {
    if (!enabled || !data || isFetching || isError) return
    // A notification that the system refuses has no other way to reach the user.
    deliverStressAlert(services, store, data, localization).catch(() => {})
  }, [services, store, localization, enabled, data, dataUpdatedAt, isFetching, isError])
}
