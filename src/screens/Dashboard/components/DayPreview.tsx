import {StyleSheet, View, type ViewStyle} from 'react-native'
import {selectionAsync} from 'expo-haptics'
import type {ReactElement} from 'react'
import {Gesture, GestureDetector} from 'react-native-gesture-handler'

import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {scalePreviewBars} from '@domain/dashboard/previewBars'
import {useLocalization} from '@i18n/localization'
import type {MetricCardData} from '@queries/dashboard/useMetricCard'
import {RADIUS, SPACING} from '@styles/layout'
import {applyOpacity, useTheme} from '@styles/theme'

import {PREVIEW_DAY_COUNT, type PreviewPaging} from '../hooks/usePreviewPaging'

const COLUMN_WIDTH = 25
const BAR_AREA_HEIGHT = 42
const MIN_BAR_HEIGHT = 4
const SWIPE_DISTANCE = 12
const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}]

interface Props {
  type: MetricType
  data: MetricCardData
  paging: PreviewPaging
  /** What a screen reader says about the selected day. */
  valueText: string
}

/** The margin fills the bar area, so that the labels of all bars share a line. */
function getBarSize(fraction: number): ViewStyle {
  const height = Math.max(fraction * BAR_AREA_HEIGHT, MIN_BAR_HEIGHT)
  return {height, marginTop: BAR_AREA_HEIGHT - height}
}

/** Four days of bars. A tap selects a bar, a horizontal swipe turns the page, and a vertical drag stays with the list. */
export function DayPreview({type, data, paging, valueText}: Props): ReactElement {
  const {t, format} = useLocalization()
  const {fills, colors} = useTheme()
  const {pageDays, selectedDay} = paging
  const values = pageDays.map(day => data.history.find(entry => entry.day === day)?.value ?? null)
  const fractions = scalePreviewBars(type, values, data.usualRange)
  const fill = fills[METRICS[type].color]

  const swipe = Gesture.Pan()
    .withTestId(`preview-swipe-${type}`)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd((event, isComplete) => {
      if (!isComplete) return
      void selectionAsync()
      paging.shiftPage(event.translationX > 0 ? -1 : 1)
    })
  const tap = Gesture.Tap()
    .withTestId(`preview-tap-${type}`)
    .runOnJS(true)
    .maxDistance(SWIPE_DISTANCE)
    .onStart(event => {
      void selectionAsync()
      paging.selectDay(pageDays[Math.min(Math.floor(event.x / COLUMN_WIDTH), PREVIEW_DAY_COUNT - 1)])
    })

  function getBarColor(index: number): string {
    const isSelected = pageDays[index] === selectedDay
    if (fractions[index] === null) return isSelected ? colors.border : colors.surfaceRaised
    return isSelected ? fill : applyOpacity(fill, 0.32)
  }

  return (
    <GestureDetector gesture={Gesture.Race(swipe, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={t('dashboard.card.preview', {metric: t(`common.metric.${type}`)})}
        aria-valuetext={valueText}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={event => paging.shiftSelection(event.nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={styles.preview}>
        {pageDays.map((day, index) => (
          <View key={day} style={styles.column}>
            <View style={[styles.bar, getBarSize(fractions[index] ?? 0), {backgroundColor: getBarColor(index)}]} />
            <Text
              variant="labelSmall"
              color={day === selectedDay ? 'textPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}>
              {format.date(day, 'weekdayNarrow')}
            </Text>
          </View>
        ))}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    minWidth: PREVIEW_DAY_COUNT * COLUMN_WIDTH,
    minHeight: BAR_AREA_HEIGHT + 2 * SPACING.lg,
    paddingRight: SPACING.md
  },
  column: {
    width: COLUMN_WIDTH,
    alignItems: 'center',
    gap: SPACING.xs
  },
  bar: {width: COLUMN_WIDTH - 7, borderRadius: RADIUS.xs}
})
