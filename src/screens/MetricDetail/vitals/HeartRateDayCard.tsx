import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {renderInlineError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useHeartRateSlots} from '@queries/metrics/useHeartRateSlots'

import {CardFigure} from '../components/CardFigure'
import {HeartRateDayChart} from './HeartRateDayChart'

export function HeartRateDayCard({day, sourceId}: {day: DayKey; sourceId?: string}): ReactElement {
  const {t, format} = useLocalization()
  const today = useToday()

  return (
    <Card testID="heart-rate-day">
      <SectionHeader variant="card" title={t('sleep.heartRateDay.title')} hint={format.relativeDay(day, today)} />
      <QueryBoundary
        query={useHeartRateSlots(day, sourceId)}
        skeleton={
          <>
            <Skeleton width={140} height={47} />
            <Skeleton height={199} />
          </>
        }
        renderError={renderInlineError}>
        {slots =>
          slots.some(slot => slot.range) ? (
            <HeartRateDayChart day={day} slots={slots} />
          ) : (
            <CardFigure testID="heart-rate-range" quantity={null} />
          )
        }
      </QueryBoundary>
    </Card>
  )
}
