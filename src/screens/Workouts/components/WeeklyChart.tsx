import {type ReactElement, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Chart} from '@components/charts/Chart'
import {type ChartSelection, useChartSelection, useSelectedIndex} from '@components/charts/selection'
import {Chip} from '@components/Chip'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {WeekTotals} from '@domain/workoutHistory/weeks'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

import {createWeeklySeries, WEEKLY_MEASURES, type WeeklyMeasure, type WeeklySeries} from '../weeklySeries'

const CHART_HEIGHT = 140

interface Props {
  activityType: ActivityType
  weeks: WeekTotals[]
  hasDistance: boolean
}

interface ReadoutProps {
  weeks: WeekTotals[]
  series: WeeklySeries
  selection: ChartSelection
}

/** Shows the selected week, or else the last one. */
function WeekReadout({weeks, series, selection}: ReadoutProps): ReactElement {
  const {format} = useLocalization()
  const index = useSelectedIndex(selection) ?? weeks.length - 1
  return (
    <View accessible testID="week-readout" style={styles.readout}>
      <ValueText quantity={series.formatWeek(index)} variant="titleLarge" isTabular />
      <Text variant="bodySmall" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {format.dayRange(weeks[index])}
      </Text>
    </View>
  )
}

export function WeeklyChart({activityType, weeks, hasDistance}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills} = useTheme()
  const [preferredMeasure, setPreferredMeasure] = useState<WeeklyMeasure>('distanceM')
  const measure = hasDistance ? preferredMeasure : 'durationS'
  const series = createWeeklySeries(weeks, measure, activityType, localization)
  const selection = useChartSelection(`${activityType} ${weeks[0].firstDay} ${weeks.length}`)
  const color = fills[ACTIVITIES[activityType].color]

  return (
    <>
      <SectionHeader variant="card" title={t('workouts.weekly.title')}>
        {hasDistance && (
          <View role="radiogroup" style={styles.measures}>
            {WEEKLY_MEASURES.map(option => (
              <Chip
                key={option}
                testID={`measure-${option}`}
                role="radio"
                background="surfaceRaised"
                label={t(`workoutDetail.metric.${option}`)}
                isSelected={option === measure}
                onPress={() => setPreferredMeasure(option)}
              />
            ))}
          </View>
        )}
      </SectionHeader>
      <WeekReadout weeks={weeks} series={series} selection={selection} />
      <Chart
        testID="weekly-chart"
        height={CHART_HEIGHT}
        xAxis={{
          kind: 'buckets',
          count: weeks.length,
          formatTick: index => format.date(weeks[index].firstDay, 'dayMonth')
        }}
        yAxis={series.yAxis}
        layers={[{kind: 'bars', values: series.values, color, highlightedIndex: weeks.length - 1}]}
        selection={selection}
        accessibilityLabel={t(`workouts.weekly.${measure}`)}
        describeIndex={index => `${format.dayRange(weeks[index])}, ${joinQuantity(series.formatWeek(index))}`}
      />
    </>
  )
}

const styles = StyleSheet.create({
  readout: {marginTop: -SPACING.sm},
  measures: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.xs}
})
