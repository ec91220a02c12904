import type {ReactElement} from 'react'

import {toWritableType} from '@domain/body/entries'
import {useBodySeries} from '@queries/body/useBodySeries'

import type {MetricView} from '../metricView'
import {BmiSections} from './BmiSections'
import {isEmptyState} from './BodyEmptyState'
import {CompositionCard} from './CompositionCard'
import {GoalSection} from './goal/GoalSection'
import {LogButton} from './LogButton'
import {RecentEntries} from './RecentEntries'
import {RelatedTiles} from './tiles/RelatedTiles'
import {TrendCard} from './TrendCard'

/** Everything below the chart card of weight, body fat and BMI. */
export function BodySections({view}: {view: MetricView}): ReactElement {
  const type = toWritableType(view.type)
  const {data: series, isError} = useBodySeries(view.type, view.period, view.day, view.sourceId)
  // The chart card shows this error. After its retry, the sections mount and load again.
  if (!series && isError) return <LogButton type={type} />
  // The empty state holds the Log button.
  if (series && isEmptyState(series, view)) return <RelatedTiles view={view} />

  if (view.type === 'bmi') {
    return (
      <>
        <BmiSections view={view} />
        <RelatedTiles view={view} />
      </>
    )
  }

  return (
    <>
      <LogButton type={type} />
      <TrendCard view={view} />
      {type === 'weight' && <GoalSection today={view.today} />}
      <RelatedTiles view={view} />
      {type === 'bodyFat' && <CompositionCard view={view} />}
      <RecentEntries type={type} view={view} />
    </>
  )
}
