import {ScrollView, StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Chip} from '@components/Chip'
import type {ActivityType} from '@data/models/activityTable'
import {useLocalization} from '@i18n/localization'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'

import {getChartName} from '../chartDefinitions'
import type {WorkoutChartState} from '../useWorkoutChart'

interface Props {
  chart: WorkoutChartState
  activityType: ActivityType
}

export function ChartTypePicker({chart, activityType}: Props): ReactElement {
  const localization = useLocalization()
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      {chart.types.map(type => (
        <Chip
          key={type}
          testID={`chart-type-${type}`}
          role="radio"
          label={getChartName(type, activityType, localization)}
          isSelected={type === chart.type}
          onPress={() => chart.selectType(type)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  content: {gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN}
})
