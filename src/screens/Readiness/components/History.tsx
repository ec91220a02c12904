import type {ReactElement} from 'react'

import {HistoryLimitNotice} from '@components/HistoryLimitNotice'
import {QueryBoundary} from '@components/QueryBoundary'
import {RangeSelector} from '@components/RangeSelector'
import {SectionHeader} from '@components/SectionHeader'
import type {DayKey} from '@data/models/time'
import {getPeriod, hasDailyBuckets} from '@domain/ranges/periods'
import {useChartRange} from '@hooks/useChartRange'
import {useLocalization} from '@i18n/localization'
import {useReadinessHistory} from '@queries/scores/useReadiness'

import {HistoryCard, HistorySkeleton} from './HistoryCard'

/** The scores of the range that ends on `day`. */
export function History({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const [range, setRange] = useChartRange('month')
  const period = getPeriod(range, day)
  const query = useReadinessHistory(period)
  const hasScoredDays = hasDailyBuckets(period) && query.data?.some(readiness => readiness.status === 'scored')
  return (
    <>
      <SectionHeader
        title={t('scores.readiness.history.title')}
        hint={hasScoredDays ? t('scores.readiness.history.hint') : undefined}
      />
      <RangeSelector value={range} onChange={setRange} />
      <QueryBoundary query={query} skeleton={<HistorySkeleton />}>
        {history => <HistoryCard period={period} history={history} />}
      </QueryBoundary>
      <HistoryLimitNotice period={period} />
    </>
  )
}
