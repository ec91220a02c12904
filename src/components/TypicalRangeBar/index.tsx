import {type DimensionValue, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import type {ValueRange} from '@data/models/sample'
import {getRangePosition} from '@domain/statistics/baseline'
import {clamp} from '@domain/statistics/clamp'
import {useLocalization} from '@i18n/localization'
import {RADIUS} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

const TRACK_HEIGHT = 6
const MARKER_SIZE = 14
const LABEL_WIDTH = 48
/** The range takes the middle half of the track. */
const RANGE_START = 0.25
const RANGE_END = 0.75
const MARKER_MARGIN = 0.04

interface Props {
  type: MetricType
  range: ValueRange
  value?: number
}

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`
}

function getMarkerFraction(value: number, range: ValueRange): number {
  const span = range.high - range.low
  if (span < Number.EPSILON)
    return {below: MARKER_MARGIN, within: 0.5, above: 1 - MARKER_MARGIN}[getRangePosition(value, range)]

  const fraction = RANGE_START + ((RANGE_END - RANGE_START) * (value - range.low)) / span
  return clamp(fraction, MARKER_MARGIN, 1 - MARKER_MARGIN)
}

/** A value against its typical range, with the limits labelled. The text beside it carries the meaning for screen readers. */
export function TypicalRangeBar({type, range, value}: Props): ReactElement {
  const styles = useStyles()
  const {format} = useLocalization()
  const limits = [
    {fraction: RANGE_START, limit: range.low},
    {fraction: RANGE_END, limit: range.high}
  ]

  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <View style={styles.range} />
      </View>
      {limits.map(({fraction, limit}) => (
        <Text
          key={fraction}
          variant="labelSmall"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={[styles.label, {left: toPercent(fraction)}]}>
          {format.metricNumber(type, limit)}
        </Text>
      ))}
      {value !== undefined && (
        <View
          style={[
            styles.marker,
            getRangePosition(value, range) !== 'within' && styles.outsideMarker,
            {left: toPercent(getMarkerFraction(value, range))}
          ]}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  bar: {height: MARKER_SIZE + 16, alignSelf: 'stretch'},
  track: {
    height: TRACK_HEIGHT,
    marginTop: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised
  },
  range: {
    height: TRACK_HEIGHT,
    left: toPercent(RANGE_START),
    width: toPercent(RANGE_END - RANGE_START),
    borderRadius: RADIUS.full,
    backgroundColor: applyOpacity(colors.accent, 0.35)
  },
  label: {position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent
  },
  outsideMarker: {backgroundColor: colors.warning}
}))
