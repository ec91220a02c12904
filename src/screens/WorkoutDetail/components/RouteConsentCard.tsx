import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'
import {useRequestRoute} from '@queries/workoutDetail/useRouteConsent'

const MESSAGE_KEYS = {
  idle: 'workoutDetail.route.consentMessage',
  pending: 'workoutDetail.route.consentMessage',
  // A granted request replaces this card, so one that succeeded while it is shown was declined.
  success: 'workoutDetail.route.consentDeclined',
  error: 'workoutDetail.route.consentFailed'
} as const

export function RouteConsentCard({workoutId}: {workoutId: string}): ReactElement {
  const {t} = useLocalization()
  const request = useRequestRoute(workoutId)
  return (
    <StateView
      icon="map-marker-path"
      title={t('workoutDetail.route.consentTitle')}
      message={t(MESSAGE_KEYS[request.status], {store: t('common.healthStore.healthConnect')})}>
      <Button
        testID="route-consent"
        variant="secondary"
        label={t('workoutDetail.route.show')}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
    </StateView>
  )
}
