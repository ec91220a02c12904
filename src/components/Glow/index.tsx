import {type ReactElement, useId} from 'react'
import {StyleSheet, View} from 'react-native'
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg'

import type {AccentColor} from '@data/models/appearance'
import {useTheme} from '@styles/theme'

interface Props {
  color: AccentColor
  /** The brightest point, as fractions of the parent's size. */
  center?: {x: number; y: number}
  /** As a fraction of the parent's size. */
  radius?: number
}

/** A radial gradient behind the content of its parent. */
export function Glow({color, center = {x: 0, y: 0}, radius = 1}: Props): ReactElement {
  const {fills, isDark} = useTheme()
  const gradientId = useId()
  const [x, y, size] = [center.x, center.y, radius].map(fraction => `${fraction * 100}%`)
  return (
    <View style={[StyleSheet.absoluteFill, styles.glow]} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r={size}>
            <Stop offset={0} stopColor={fills[color]} stopOpacity={isDark ? 0.22 : 0.14} />
            <Stop offset={1} stopColor={fills[color]} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({glow: {pointerEvents: 'none'}})
