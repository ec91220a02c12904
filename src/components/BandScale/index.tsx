import {type DimensionValue, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import type {AccentColor} from '@data/models/appearance'
import {clamp} from '@domain/statistics/clamp'
import {RADIUS} from '@styles/layout'
import type {ColorName} from '@styles/palette'
import {createStyles, useTheme} from '@styles/theme'

const BAR_HEIGHT = 8
const MARKER_SIZE = 18
const LABEL_WIDTH = 48

interface Props {
  /** The scale's minimum, each boundary between two bands, and its maximum. */
  stops: number[]
  /** One per band. Null is a neutral track. */
  colors: readonly (AccentColor | null)[]
  /** Clamped to the scale. Null shows no marker. */
  value: number | null
  /** The band that is drawn at full strength. */
  activeIndex: number | null
  markerColor?: ColorName
  formatStop: (stop: number) => string
}

/** A value on a row of bands, with the boundaries labelled. The text beside it carries the meaning for screen readers. */
export function BandScale({
  stops,
  colors,
  value,
  activeIndex,
  markerColor = 'textPrimary',
  formatStop
}: Props): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const [minimum, maximum] = [stops[0], stops[stops.length - 1]]
  const getFraction = (stop: number): number => (stop - minimum) / (maximum - minimum)
  const toPercent = (fraction: number): DimensionValue => `${fraction * 100}%`

  return (
    <View aria-hidden style={styles.scale}>
      {colors.map((color, index) => (
        <View
          key={stops[index]}
          style={[
            styles.band,
            {
              left: toPercent(getFraction(stops[index])),
              right: toPercent(1 - getFraction(stops[index + 1])),
              backgroundColor: color ? theme.fills[color] : theme.colors.surfaceRaised,
              opacity: !color || index === activeIndex ? 1 : 0.35
            }
          ]}
        />
      ))}
      {stops.slice(1, -1).map(stop => (
        <Text
          key={stop}
          variant="labelSmall"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={[styles.label, {left: toPercent(getFraction(stop))}]}>
          {formatStop(stop)}
        </Text>
      ))}
      {value !== null && (
        <View
          style={[
            styles.marker,
            {left: toPercent(clamp(getFraction(value), 0.03, 0.97)), backgroundColor: theme.colors[markerColor]}
          ]}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  scale: {height: MARKER_SIZE + 16, alignSelf: 'stretch'},
  band: {
    position: 'absolute',
    top: (MARKER_SIZE - BAR_HEIGHT) / 2,
    height: BAR_HEIGHT,
    marginHorizontal: 1,
    borderRadius: RADIUS.full
  },
  label: {position: 'absolute', bottom: 0, width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.surface
  }
}))
