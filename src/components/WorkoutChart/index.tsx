import type {ReactElement, ReactNode} from 'react'

import {Card} from '@components/Card'
import {Chart} from '@components/charts/Chart'
import {SectionHeader} from '@components/SectionHeader'
import type {ActivityType} from '@data/models/activityTable'
import {SECOND_MS} from '@data/models/time'
import type {Split} from '@domain/workouts/splits'
import {useLocalization} from '@i18n/localization'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import {useTheme} from '@styles/theme'

import {createValueScale, getChartName} from './chartDefinitions'
import {ChartReadout} from './components/ChartReadout'
import {ChartTypePicker} from './components/ChartTypePicker'
import {createLayers} from './layers'
import {createReadout, describeReadout} from './readout'
import type {WorkoutChartState} from './useWorkoutChart'

interface Props {
  chart: WorkoutChartState
  activityType: ActivityType
  highlightedSplit?: Split
  height?: number
  /** Shown beside the readout. */
  accessory?: ReactNode
}

/** The picker and the chart of a workout's recorded series. Renders nothing when there is none. */
export function WorkoutChart({chart, activityType, highlightedSplit, height, accessory}: Props): ReactElement | null {
  const {analysis, type, entries} = chart
  const localization = useLocalization()
  const theme = useTheme()
  const maxHR = useMaxHeartRate().data?.bpm
  if (!type) return null

  const context = {type, analysis, activityType, maxHR, localization}
  const name = getChartName(type, activityType, localization)
  const {yAxis, convert} = createValueScale(type, entries, activityType, localization)
  const values = entries.map(({value}) => (value === null ? null : convert(value)))

  return (
    <>
      {chart.types.length > 1 ? (
        <ChartTypePicker chart={chart} activityType={activityType} />
      ) : (
        <SectionHeader title={name} />
      )}
      <Card>
        <ChartReadout chart={chart} context={context} accessory={accessory} />
        <Chart
          testID="workout-chart"
          height={height}
          xAxis={{
            kind: 'continuous',
            values: entries.map(({timeMs}) => timeMs / SECOND_MS),
            domain: {low: 0, high: analysis.activeMs / SECOND_MS},
            formatTick: localization.format.stopwatch,
            isDuration: true
          }}
          yAxis={yAxis}
          layers={createLayers(context, {entries, values, highlightedSplit, theme})}
          selection={chart.selection}
          accessibilityLabel={localization.t('workoutDetail.chart.label', {name})}
          describeIndex={index => describeReadout(createReadout(entries[index], context))}
        />
      </Card>
    </>
  )
}
