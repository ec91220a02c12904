import type {ReactElement} from 'react'

import {QueryBoundary} from '@components/QueryBoundary'
import {ScoreScreen} from '@components/ScoreScreen'
import {useRouteDay} from '@hooks/useRouteDay'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useReadiness} from '@queries/scores/useReadiness'

import {BreakdownSection} from './components/Breakdown'
import {DayContext} from './components/DayContext'
import {History} from './components/History'
import {OvernightVitals} from './components/OvernightVitals'
import {ReadinessSkeleton} from './components/ReadinessSkeleton'
import {MissingScoreSummary, ScoreSummary} from './components/Summary'
import {getReadinessExplanation} from './explanation'

export function ReadinessScreen({route}: ScreenProps<'Readiness'>): ReactElement {
  const localization = useLocalization()
  const day = useRouteDay(route.params?.day)
  const query = useReadiness(day)

  return (
    <ScoreScreen
      title={localization.t('common.readiness')}
      explanation={getReadinessExplanation(localization)}
      day={day}>
      <QueryBoundary query={query} skeleton={<ReadinessSkeleton />}>
        {readiness => (
          <>
            {readiness.status === 'scored' ? (
              <>
                <ScoreSummary readiness={readiness} />
                <BreakdownSection readiness={readiness} />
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
    </ScoreScreen>
  )
}
