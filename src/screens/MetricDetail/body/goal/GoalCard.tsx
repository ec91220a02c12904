import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Icon} from '@components/Icon'
import {ProgressBar} from '@components/ProgressBar'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {DayKey} from '@data/models/time'
import {calculateGoalProgress, projectGoal, type WeightGoal} from '@domain/body/goal'
import {calculateDisplayedChange, UNITS_BY_TYPE} from '@domain/body/measurementUnits'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {TrendOverview} from '@queries/body/useTrendOverview'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

interface Props {
  goal: WeightGoal
  /** Null without a recent entry, and undefined until it has loaded. */
  overview?: TrendOverview | null
  today: DayKey
  onPress: () => void
}

function GoalProgress({
  goal,
  overview,
  today
}: {
  goal: WeightGoal
  overview: TrendOverview
  today: DayKey
}): ReactElement {
  const {colors} = useTheme()
  const {t, format, units} = useLocalization()
  const trendKg = overview.trend.value
  const projection = projectGoal(goal, trendKg, overview.weeklyRate, today)
  const remainingAmount = Math.abs(calculateDisplayedChange(goal.targetKg, trendKg, UNITS_BY_TYPE.weight[units]))
  const remaining = joinQuantity([{value: format.number(remainingAmount, 1), unit: format.metricUnit('weight')}])

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={calculateGoalProgress(goal, trendKg)} color={colors.accent} />
        <View style={styles.labels}>
          <Text variant="bodySmall" color="textMuted">
            {t('body.goal.start', {value: joinQuantity(format.metric('weight', goal.startKg))})}
          </Text>
          <Text variant="labelMedium" color="accent">
            {projection.status === 'reached' ? t('body.goal.reached') : t('body.goal.remaining', {value: remaining})}
          </Text>
        </View>
      </View>
      <Text testID="goal-projection" variant="bodyMedium" color="textSecondary">
        {t(
          `body.goal.projection.${projection.status}`,
          'day' in projection ? {date: format.date(projection.day, 'dayMonthYear')} : {}
        )}
      </Text>
    </>
  )
}

export function GoalCard({goal, overview, today, onPress}: Props): ReactElement {
  const {t, format} = useLocalization()
  return (
    <Card testID="weight-goal" onPress={onPress}>
      <SectionHeader variant="card" title={t('body.goal.title')}>
        <Icon name="pencil-outline" color="textMuted" />
      </SectionHeader>
      <ValueText quantity={format.metric('weight', goal.targetKg)} />
      {overview && <GoalProgress goal={goal} overview={overview} today={today} />}
      {overview === null && (
        <Text variant="bodyMedium" color="textSecondary">
          {t('body.goal.noTrend')}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm},
  labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md}
})
