import {StyleSheet, View} from 'react-native'
import {isSameYear} from 'date-fns/isSameYear'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {ACTIVITIES} from '@data/models/activityTable'
import type {Workout} from '@data/models/workout'
import {getDayStart, toDayKey} from '@domain/time/days'
import type {WorkoutMetric} from '@i18n/format/workoutMetrics'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useDuplicateSourceNames} from '@queries/workoutList/useWorkouts'
import {SPACING} from '@styles/layout'

import {METRIC_TEST_IDS} from '../index.util'

export function Headline({workout, metric}: {workout: Workout; metric: WorkoutMetric}): ReactElement {
  const {t, format} = useLocalization()
  const dateStyle = isSameYear(workout.start, getDayStart(useToday())) ? 'long' : 'full'
  const otherSourceNames = useDuplicateSourceNames(workout).data ?? []
  const subtitleParts = [
    format.date(toDayKey(workout.start), dateStyle),
    format.time(workout.start),
    workout.sourceName
  ]
  return (
    <View>
      <Text role="heading" variant="overline" color={ACTIVITIES[workout.activityType].color}>
        {format.workoutTitle(workout)}
      </Text>
      <ValueText testID={METRIC_TEST_IDS[metric.key]} variant="display" quantity={metric.quantity} />
      <Text variant="bodyMedium" color="textSecondary">
        {subtitleParts.filter(Boolean).join(' · ')}
      </Text>
      {otherSourceNames.length > 0 && (
        <View style={styles.duplicateNote}>
          <Icon name="content-duplicate" size={14} color="textMuted" />
          <Text variant="bodySmall" color="textMuted" style={styles.duplicateText}>
            {t('workoutDetail.alsoSavedBy', {sources: otherSourceNames.join(', ')})}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  duplicateNote: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs},
  duplicateText: {flex: 1}
})
