import type {ReactElement} from 'react'

import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Skeleton} from '@components/Skeleton'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {RADIUS} from '@styles/layout'

import {AccessDetails} from './components/AccessDetails'

export function HealthAccessScreen(): ReactElement {
  const {t} = useLocalization()
  const accessStatus = useAccessStatus()
  const skeleton = [260, 220].map(height => <Skeleton key={height} height={height} radius={RADIUS.lg} />)
  return (
    <Screen header={<ScreenHeader title={t('settings.access.title')} />}>
      <QueryBoundary query={accessStatus} skeleton={skeleton}>
        {status => <AccessDetails status={status} />}
      </QueryBoundary>
    </Screen>
  )
}
