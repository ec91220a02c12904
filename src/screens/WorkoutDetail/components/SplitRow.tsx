import {memo, type ReactElement} from 'react'
import {View} from 'react-native'

import {Icon} from '@components/Icon'
import {RouteOutline} from '@components/RouteOutline'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {ValueText} from '@components/ValueText'
import type {WorkoutDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'
import type {AccentColor} from '@data/models/appearance'
import {SECOND_MS} from '@data/models/time'
import type {Split} from '@domain/workouts/splits'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {applyOpacity, createStyles, useTheme} from '@styles/theme'

import type {SplitRowModel} from '../splitRows'
import {SplitColumns} from './SplitColumns'

const BAR_OPACITY = 0.35
const PREVIEW_PADDING = {top: SPACING.md, right: SPACING.xl, bottom: SPACING.md, left: SPACING.xl}

interface Props {
  row: SplitRowModel
  color: AccentColor
  isSelected: boolean
  /** Puts the parts on several lines instead of in columns. */
  isStacked: boolean
  /** The route with this split highlighted. It is shown in the row, because the map has scrolled out of view. */
  preview: WorkoutDrawing | null
  onPress: (split: Split) => void
}

export const SplitRow = memo(function SplitRow({
  row,
  color,
  isSelected,
  isStacked,
  preview,
  onPress
}: Props): ReactElement {
  const {split, number, cells, title, speed, details, description, speedRatio, isFastest} = row
  const styles = useStyles()
  const {t, format} = useLocalization()
  const fill = useTheme().fills[color]
  const backgroundColor = isFastest ? fill : applyOpacity(fill, BAR_OPACITY)
  const bar = (
    <View style={[styles.bar, {width: `${100 * speedRatio}%`, backgroundColor}]}>
      {isFastest && <Icon name="lightning-bolt" size={14} color="onAccent" />}
    </View>
  )

  return (
    <Touchable
      testID={`split-${number}`}
      aria-label={description}
      aria-selected={isSelected}
      onPress={() => onPress(split)}
      style={[styles.row, isSelected && styles.selectedRow]}>
      {isStacked ? (
        <>
          <View style={styles.heading}>
            <Text variant="bodyMedium" color="textSecondary">
              {title}
            </Text>
            <ValueText variant="titleSmall" quantity={speed} />
          </View>
          {bar}
          {details.length > 0 && (
            <Text variant="bodySmall" color="textMuted">
              {details.join(' · ')}
            </Text>
          )}
        </>
      ) : (
        <SplitColumns cells={cells} bar={bar} durationTestID={`split-duration-${number}`} />
      )}
      {preview && (
        <View style={styles.preview}>
          <RouteOutline {...preview} distanceMarkers={undefined} padding={PREVIEW_PADDING} strokeWidth={3} />
        </View>
      )}
      {isSelected && (
        <Text variant="bodySmall" color="textSecondary" align="center" isTabular>
          {t('workoutDetail.splits.activeRange', {
            from: format.stopwatch(split.startMs / SECOND_MS),
            to: format.stopwatch(split.endMs / SECOND_MS)
          })}
        </Text>
      )}
    </Touchable>
  )
})

const useStyles = createStyles(({colors}) => ({
  row: {gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md, borderRadius: RADIUS.md},
  selectedRow: {backgroundColor: colors.surfaceRaised},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm
  },
  bar: {
    height: 18,
    minWidth: SPACING.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.xs
  },
  preview: {height: 140}
}))
