import type {ReactElement} from 'react'

import {StateView} from '@components/StateView'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import {useServices} from '@service/services'
import {useAppSelector} from '@store/hooks'

export function CurrentPlan(): ReactElement {
  const {t, format} = useLocalization()
  const {clock} = useServices()
  const {plan, expiresAt} = useAppSelector(state => state.entitlement.cached)
  const isInGracePeriod = expiresAt !== undefined && expiresAt < clock.now()

  function describeTerm(): string {
    if (expiresAt === undefined) return t('settings.paywall.current.permanent')
    const date = format.date(toDayKey(expiresAt), 'dayMonthYear')
    return t(isInGracePeriod ? 'settings.paywall.current.grace' : 'settings.paywall.current.period', {date})
  }

  return (
    <StateView
      icon={isInGracePeriod ? 'cloud-off-outline' : 'check-decagram'}
      color={isInGracePeriod ? 'warning' : 'accent'}
      title={plan ? t('settings.pro.plan', {plan: t(`settings.plan.${plan}.name`)}) : t('settings.pro.name')}
      message={describeTerm()}
    />
  )
}
