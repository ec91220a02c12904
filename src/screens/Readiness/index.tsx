import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {ExplanationSheet} from '@components/ExplanationSheet'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Text} from '@components/Text'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useToday} from '@queries/core/useToday'
import {useReadiness} from '@queries/scores/useReadiness'
import {SPACING} from '@styles/layout'

import {Breakdown} from './components/Breakdown'
import {DayContext} from './components/DayContext'
import {History} from './components/History'
import {OvernightVitals} from './components/OvernightVitals'
import {ReadinessSkeleton} from './components/ReadinessSkeleton'
import {MissingScoreSummary, ScoreSummary} from './components/Summary'
import {getReadinessExplanation} from './explanation'

export function ReadinessScreen({route}: ScreenProps<'Readiness'>): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const today = useToday()
  const day = useRouteDay(route.params?.day)
  const query = useReadiness(day)

  return (
    <Screen
      refreshControl={<HealthRefreshControl />}
      header={
        <ScreenHeader
          title={t('common.readiness')}
          action={<ExplanationSheet explanation={getReadinessExplanation(localization)} />}
        />
      }>
      {day !== today && (
        <Text variant="overline" color="accent" align="center">
          {format.date(day, 'full')}
        </Text>
      )}
      <QueryBoundary query={query} skeleton={<ReadinessSkeleton />}>
        {readiness => (
          <>
            {readiness.status === 'scored' ? (
              <>
                <ScoreSummary readiness={readiness} />
                <Breakdown readiness={readiness} />
              </>
            ) : (
              <MissingScoreSummary readiness={readiness} />
            )}
            {readiness.status !== 'noHrvData' && <History day={day} />}
            <OvernightVitals day={day} />
            <DayContext day={day} />
          </>
        )}
      </QueryBoundary>
      <Text variant="bodySmall" color="textMuted" align="center" style={styles.disclaimer}>
        {t('common.disclaimer')}
      </Text>
    </Screen>
  )
}

const styles = StyleSheet.create({disclaimer: {marginTop: SPACING.xs}})
