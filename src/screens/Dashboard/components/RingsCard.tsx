import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {CardError} from '@components/CardError'
import {QueryBoundary} from '@components/QueryBoundary'
import {RingSummary, RingSummarySkeleton} from '@components/RingSummary'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {useActivityRings} from '@queries/metrics/useActivityRings'

export function RingsCard({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  return (
    <QueryBoundary
      query={useActivityRings(day)}
      skeleton={
        <Card>
          <RingSummarySkeleton />
        </Card>
      }
      renderError={(error, onRetry) => (
        <CardError title={t('dashboard.activity.title')} error={error} onRetry={onRetry} />
      )}>
      {rings => (
        <Card testID="rings-card" onPress={() => navigation.navigate('Activity', {day})}>
          <RingSummary rings={rings} />
        </Card>
      )}
    </QueryBoundary>
  )
}
