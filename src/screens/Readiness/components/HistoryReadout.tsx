import type {ReactElement} from 'react'

import {formatBucketLabel} from '@components/charts/periodAxis'
import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Series} from '@components/charts/types'
import {getReadinessColor, getReadinessLabel} from '@components/readinessAppearance'
import {ScoreReadout} from '@components/ScoreReadout'
import {hasDailyBuckets, type Period} from '@domain/ranges/periods'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

interface Props {
  period: Period
  scores: Series
  selection: ChartSelection
}

/** Shows the selected bucket, or else the latest one with a score. */
export function HistoryReadout({period, scores, selection}: Props): ReactElement | null {
  const localization = useLocalization()
  const today = useToday()
  const index = useSelectedIndex(selection) ?? scores.findLastIndex(score => score !== null)
  const score = scores[index] ?? null
  if (score === null) return null
  return (
    <ScoreReadout
      testID="readiness-readout"
      label={formatBucketLabel(period, index, today, localization)}
      value={localization.format.number(score)}
      caption={hasDailyBuckets(period) ? getReadinessLabel(score, localization) : localization.t('common.average')}
      captionColor={hasDailyBuckets(period) ? getReadinessColor(score) : undefined}
    />
  )
}
