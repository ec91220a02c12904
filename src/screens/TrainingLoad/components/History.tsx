import type {ReactElement} from 'react'

import {HistoryLimitNotice} from '@components/HistoryLimitNotice'
import {QueryBoundary} from '@components/QueryBoundary'
import {RangeSelector} from '@components/RangeSelector'
import {getPeriod} from '@domain/ranges/periods'
import {isDayInRange, toDayKey} from '@domain/time/days'
import {getLoadInputRange, type TrainingLoad} from '@domain/trainingLoad/trainingLoad'
import {useChartRange} from '@hooks/useChartRange'
import {useTrainingHistory} from '@queries/scores/useTrainingLoad'

import {DailyLoadSection} from './DailyLoadSection'
import {SharesSection} from './SharesSection'
import {TrendCard, TrendSkeleton} from './TrendCard'

/** The charts of the range that ends on the day of `load`. */
export function History({load}: {load: TrainingLoad}): ReactElement {
  const [range, setRange] = useChartRange('month')
  const period = getPeriod(range, load.day)
  const query = useTrainingHistory(period)
  return (
    <>
      <RangeSelector value={range} onChange={setRange} />
      <QueryBoundary query={query} skeleton={<TrendSkeleton />}>
        {history => (
          <>
            <TrendCard period={period} history={history} load={load} />
            <HistoryLimitNotice period={getLoadInputRange(period)} />
            <DailyLoadSection period={period} history={history} />
            <SharesSection
              period={period}
              workouts={history.workouts.filter(({workout}) => isDayInRange(toDayKey(workout.start), period))}
            />
          </>
        )}
      </QueryBoundary>
    </>
  )
}
