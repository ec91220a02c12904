import type {ReactElement} from 'react'

import {Chart} from '@components/charts/Chart'
import {ReadoutArea} from '@components/charts/ReadoutArea'
import {type ChartSelection, useChartSelection, useSelectedIndex} from '@components/charts/selection'
import {SectionHeader} from '@components/SectionHeader'
import type {SleepSegment, SleepSession} from '@data/models/sleep'
import {type Localization, useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {listStages, STAGE_COLORS} from './stages'

const ROW_HEIGHT = 26
const AXIS_HEIGHT = 30

interface Props {
  session: SleepSession
  nightLabel: string
}

function describeSegment(segment: SleepSegment, {t, format}: Localization): string {
  return t('sleep.labelledValue', {
    label: t(`sleep.stages.name.${segment.stage}`),
    value: format.timeRange(segment)
  })
}

function StageReadout({session, nightLabel, selection}: Props & {selection: ChartSelection}): ReactElement {
  const localization = useLocalization()
  const index = useSelectedIndex(selection)
  const hint = index === null ? nightLabel : describeSegment(session.segments[index], localization)
  return (
    <ReadoutArea>
      <SectionHeader variant="card" title={localization.t('sleep.stages.title')} hint={hint} />
    </ReadoutArea>
  )
}

export function StageChart({session, nightLabel}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const {start, end, segments} = session
  const selection = useChartSelection(`${start} ${end} ${segments.length}`)
  const stages = listStages(session)
  const spans = segments.map(segment => ({
    ...segment,
    row: stages.indexOf(segment.stage),
    color: fills[STAGE_COLORS[segment.stage]]
  }))

  return (
    <>
      <StageReadout session={session} nightLabel={nightLabel} selection={selection} />
      <Chart
        testID="stage-chart"
        height={stages.length * ROW_HEIGHT + AXIS_HEIGHT}
        xAxis={{
          kind: 'continuous',
          values: segments.map(segment => (segment.start + segment.end) / 2),
          domain: {low: start, high: end},
          ticks: [start, end],
          formatTick: format.time
        }}
        yAxis={{
          isInverted: true,
          domain: {low: -0.5, high: stages.length - 0.5},
          ticks: stages.map((_, row) => row),
          formatTick: row => t(`sleep.stages.name.${stages[row]}`)
        }}
        layers={[{kind: 'spans', spans}]}
        selection={selection}
        accessibilityLabel={t('sleep.stages.chartLabel', {times: format.timeRange(session)})}
        describeIndex={index => describeSegment(segments[index], localization)}
      />
    </>
  )
}
