import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Chip} from '@components/Chip'
import {SectionHeader} from '@components/SectionHeader'
import type {WorkoutMetric, WorkoutMetricKey} from '@i18n/format/workoutMetrics'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

export const MAX_METRIC_COUNT = 4

interface Props {
  metrics: WorkoutMetric[]
  selectedKeys: WorkoutMetricKey[]
  onChange: (selectedKeys: WorkoutMetricKey[]) => void
}

/** Keeps between one and four metrics selected. A fifth replaces the fourth. */
export function MetricPicker({metrics, selectedKeys, onChange}: Props): ReactElement {
  const {t} = useLocalization()
  const limit = Math.min(MAX_METRIC_COUNT, metrics.length)
  return (
    <View style={styles.picker}>
      <SectionHeader
        variant="overline"
        title={t('workouts.card.metrics')}
        hint={t('workouts.card.metricCount', {selected: selectedKeys.length, limit})}
      />
      <View style={styles.chips}>
        {metrics.map(({key, label}) => {
          const isSelected = selectedKeys.includes(key)
          return (
            <Chip
              key={key}
              testID={`card-metric-${key}`}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              isDisabled={isSelected && selectedKeys.length === 1}
              onPress={() =>
                onChange(
                  isSelected ? selectedKeys.filter(other => other !== key) : [...selectedKeys.slice(0, limit - 1), key]
                )
              }
            />
          )
        })}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  picker: {gap: SPACING.xs, marginTop: -SPACING.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm}
})
