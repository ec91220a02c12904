import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {renderInlineError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import {TypicalRangeBar} from '@components/TypicalRangeBar'
import type {DayKey} from '@data/models/time'
import {MIN_BASELINE_DAY_COUNT} from '@domain/statistics/baseline'
import {type Localization, useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useToday} from '@queries/core/useToday'
import type {OvernightType, OvernightVital} from '@queries/sleep/loadOvernightVitals'
import {useOvernightVital} from '@queries/sleep/useOvernightVitals'

import {CardFigure} from '../components/CardFigure'
import {formatNight} from '../sleep/sleepView'

/** The two stores record different HRV statistics. */
const HRV_METHODS = {healthKit: 'SDNN', healthConnect: 'RMSSD'}

function getNote({hasMainSleep, value, typicalRange, baselineNightCount}: OvernightVital, {t}: Localization): string {
  if (!hasMainSleep) return t('sleep.vitals.noSleep')
  if (value === undefined) return t('sleep.vitals.noReading')
  if (typicalRange) return t('sleep.vitals.explanation')
  return t('sleep.vitals.calibrating', {nights: baselineNightCount, required: MIN_BASELINE_DAY_COUNT})
}

function OvernightValue({vital}: {vital: OvernightVital}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {type, value, typicalRange, position} = vital

  return (
    <>
      <CardFigure
        testID="overnight-value"
        quantity={value === undefined ? null : format.metric(type, value)}
        caption={typicalRange && t('sleep.vitals.typicalRange', {range: format.metricRange(type, typicalRange)})}
        badge={
          position && (
            <Badge
              color={position === 'within' ? 'accent' : 'warning'}
              label={t(`sleep.vitals.position.${position}`)}
            />
          )
        }
      />
      {typicalRange && value !== undefined && <TypicalRangeBar type={type} range={typicalRange} value={value} />}
      <Text variant="bodySmall" color="textMuted">
        {getNote(vital, localization)}
      </Text>
    </>
  )
}

interface Props {
  type: OvernightType
  day: DayKey
  sourceId?: string
}

export function OvernightCard({type, day, sourceId}: Props): ReactElement {
  const localization = useLocalization()
  const {t} = localization
  const today = useToday()
  const platform = useAccessStatus().data?.platform

  function getTitle(): string {
    if (type === 'hrv' && platform) return t('sleep.vitals.hrvDuringSleep', {method: HRV_METHODS[platform]})
    return t(type === 'heartRate' ? 'sleep.vitals.heartRateDuringSleep' : 'sleep.vitals.duringSleep')
  }

  return (
    <Card testID="overnight-card">
      <SectionHeader variant="card" title={getTitle()} hint={formatNight(day, today, localization)} />
      <QueryBoundary
        query={useOvernightVital(type, day, sourceId)}
        skeleton={
          <>
            <Skeleton width={140} height={47} />
            <Skeleton height={76} />
          </>
        }
        renderError={renderInlineError}>
        {vital => <OvernightValue vital={vital} />}
      </QueryBoundary>
    </Card>
  )
}
