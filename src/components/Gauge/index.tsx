import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'
import Svg from 'react-native-svg'

import {ProgressArc} from '@components/ProgressArc'
import type {AccentColor} from '@data/models/appearance'
import {useTheme} from '@styles/theme'

const SWEEP_DEGREES = 270
/** The height omits the gap at the bottom of the arc. */
const HEIGHT_RATIO = 0.88

interface Props {
  size: number
  fraction: number
  /** Muted when absent, as while calibrating. */
  color?: AccentColor
  /** Centered in the arc. */
  children?: ReactNode
}

export function Gauge({size, fraction, color, children}: Props): ReactElement {
  const {colors, fills} = useTheme()
  const strokeWidth = Math.round(size * 0.09)
  return (
    <View style={{width: size, height: size * HEIGHT_RATIO}}>
      <Svg width={size} height={size * HEIGHT_RATIO} aria-hidden>
        <ProgressArc
          center={size / 2}
          radius={(size - strokeWidth) / 2}
          strokeWidth={strokeWidth}
          fraction={fraction}
          sweepDegrees={SWEEP_DEGREES}
          color={color ? fills[color] : colors.textMuted}
          trackColor={colors.border}
        />
      </Svg>
      <View style={[styles.center, {width: size, height: size}]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({center: {position: 'absolute', alignItems: 'center', justifyContent: 'center'}})
