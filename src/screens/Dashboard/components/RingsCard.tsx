import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {RingSummary, RingSummarySkeleton} from '@components/RingSummary'
import {SectionBoundary} from '@components/SectionBoundary'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {useActivityRings} from '@queries/metrics/useActivityRings'

export function RingsCard({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  return (
    <SectionBoundary
      title={t('dashboard.activity.title')}
      query={useActivityRings(day)}
      skeleton={
        <Card>
          <RingSummarySkeleton />
        </Card>
      }>
      {rings => (
        <Card testID="rings-card" onPress={() => navigation.navigate('Activity', {day})}>
          <RingSummary rings={rings} />
        </Card>
      )}
    </SectionBoundary>
  )
}
