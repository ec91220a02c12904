import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {Sparkline} from '@components/charts/Sparkline'
import {Glow} from '@components/Glow'
import {InlineHealthError} from '@components/InlineHealthError'
import {Skeleton} from '@components/Skeleton'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {DailyValue} from '@data/models/sample'
import type {DayKey} from '@data/models/time'
import {getTrailingRange, listDays, sliceByDay} from '@domain/time/days'
import {type Localization, useLocalization} from '@i18n/localization'
import {describeChange} from '@i18n/metricSummary'
import {useMetricCard} from '@queries/dashboard/useMetricCard'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

import {type CardSubject, type CardText, describeCard} from '../cardText'
import {CardTitle} from './CardTitle'
import {CardValue} from './CardValue'

const SPARKLINE_DAY_COUNT = 14

interface Props {
  type: MetricType
  day: DayKey
  today: DayKey
}

/** The caption names the band of the sparkline, unless the value needs its own date or label. */
function describeTile(subject: CardSubject, localization: Localization): CardText {
  const {type, data, day} = subject
  const text = describeCard(subject, localization)
  const isValueOfDay = data.reading.kind === 'value' && data.reading.value.day === day
  if (!isValueOfDay || !data.usualRange) return text
  const range = localization.format.metricRange(type, data.usualRange)
  return {...text, caption: localization.t('dashboard.card.usual', {range})}
}

/** One value or null per day, from the first day with a value, so that a short history fills the width. */
function listSparklineValues(history: DailyValue[], lastDay: DayKey): (number | null)[] {
  const entries = sliceByDay(history, getTrailingRange(lastDay, SPARKLINE_DAY_COUNT))
  if (entries.length === 0) return []
  return listDays({firstDay: entries[0].day, lastDay}).map(
    day => entries.find(entry => entry.day === day)?.value ?? null
  )
}

export function StarTile({type, day, today}: Props): ReactElement {
  const localization = useLocalization()
  const {fills} = useTheme()
  const navigation = useNavigation()
  const {data, error, isFetching, refetch} = useMetricCard(type, day)
  const {color, aggregation} = METRICS[type]
  const change = data && describeChange(localization, type, data.summary)
  const values = listSparklineValues(data?.history ?? [], day)

  return (
    <Card
      testID="star-tile"
      onPress={data && (() => navigation.navigate('MetricDetail', {type, day}))}
      style={styles.tile}>
      <Glow color={color} radius={1.1} />
      <View style={styles.header}>
        <CardTitle isStar type={type} isRefreshing={isFetching && data !== undefined} />
        {change && <Badge label={change.chipLabel} color={change.color} />}
      </View>
      {data && (
        <View style={styles.body}>
          <View style={styles.value}>
            <CardValue
              text={describeTile({type, data, day, today}, localization)}
              variant="display"
              isStale={error !== null}
              testID="star-metric-value"
            />
          </View>
          {values.length > 1 && (
            <View style={styles.sparkline}>
              <Sparkline
                values={values}
                color={fills[color]}
                band={data.usualRange}
                maxGap={aggregation === 'measurement' ? SPARKLINE_DAY_COUNT : undefined}
              />
            </View>
          )}
        </View>
      )}
      {!data && error && <InlineHealthError error={error} onRetry={refetch} testID="star-metric-value" />}
      {!data && !error && <Skeleton height={76} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: {gap: SPACING.sm},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm
  },
  body: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xl, rowGap: SPACING.sm},
  value: {minWidth: '38%', maxWidth: '100%'},
  sparkline: {flexGrow: 1, flexBasis: 96}
})
