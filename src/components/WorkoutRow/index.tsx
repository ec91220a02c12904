import {memo, type ReactElement, type ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'

import {ListRow} from '@components/ListRow'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {ACTIVITIES} from '@data/models/activityTable'
import type {DayKey} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {joinQuantity, type Quantity} from '@i18n/format/quantity'
import {type Localization, useLocalization} from '@i18n/localization'

/** In a narrower window, the time and the speed each take a line. */
const MIN_SINGLE_LINE_WIDTH = 360

interface Figure {
  quantity: Quantity
  caption?: string
}

interface Props {
  workout: Workout
  today: DayKey
  /** Replaces the day and time. */
  subtitle?: string
  /** Replaces the distance or duration. */
  figure?: Figure
}

function getDefaultFigure(
  {distanceM, durationS, energyKcal, activityType}: Workout,
  {format}: Localization,
  separator: string
): Figure {
  if (!distanceM || durationS <= 0) {
    const caption = energyKcal ? joinQuantity(format.metric('activeEnergy', energyKcal)) : undefined
    return {quantity: format.duration(durationS / 60), caption}
  }
  const speed = joinQuantity(format.speed(distanceM / durationS, activityType))
  return {
    quantity: format.distance(distanceM, activityType),
    caption: `${format.stopwatch(durationS)}${separator}${speed}`
  }
}

function renderInlineFigure({quantity, caption}: Figure): ReactNode {
  return (
    <>
      <ValueText quantity={quantity} variant="titleSmall" />
      {caption && <Text variant="bodySmall" color="textMuted">{`\n${caption}`}</Text>}
    </>
  )
}

function renderTrailingFigure({quantity, caption}: Figure): ReactNode {
  return (
    <View style={styles.figure}>
      <ValueText quantity={quantity} variant="titleMedium" align="right" />
      {caption && (
        <Text variant="bodySmall" color="textMuted" align="right">
          {caption}
        </Text>
      )}
    </View>
  )
}

/** Opens the workout's detail. */
export const WorkoutRow = memo(function WorkoutRow({workout, today, subtitle, figure}: Props): ReactElement {
  const localization = useLocalization()
  const {format} = localization
  const navigation = useNavigation()
  const {icon, color} = ACTIVITIES[workout.activityType]
  const isLargeText = useIsLargeText()
  const isNarrow = useIsNarrow(MIN_SINGLE_LINE_WIDTH)
  const separator = isNarrow && !isLargeText ? '\n' : ' · '
  const shownFigure = figure ?? getDefaultFigure(workout, localization, separator)
  return (
    <ListRow
      isEmphasized
      testID={`workout-row-${workout.id}`}
      icon={icon}
      color={color}
      title={format.workoutTitle(workout)}
      subtitle={subtitle ?? format.dayAndTime(workout.start, today)}
      value={isLargeText ? renderInlineFigure(shownFigure) : undefined}
      trailing={!isLargeText && renderTrailingFigure(shownFigure)}
      onPress={() => navigation.navigate('WorkoutDetail', {workoutId: workout.id})}
    />
  )
})

const styles = StyleSheet.create({figure: {maxWidth: '45%', alignItems: 'flex-end'}})
