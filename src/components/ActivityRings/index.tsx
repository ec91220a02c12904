import type {ReactElement} from 'react'
import Svg from 'react-native-svg'

import {ProgressArc} from '@components/ProgressArc'
import type {AccentColor} from '@data/models/appearance'
import {applyOpacity, useTheme} from '@styles/theme'

/** From the outer ring inwards. */
export const RING_COLORS: readonly AccentColor[] = ['energy', 'exercise', 'body']

interface Props {
  size: number
  /** Progress toward each goal, from the outer ring inwards. */
  fractions: number[]
  colors?: readonly AccentColor[]
  /** The width of one ring, as a fraction of `size`. */
  thickness?: number
}

export function ActivityRings({size, fractions, colors = RING_COLORS, thickness = 0.11}: Props): ReactElement {
  const {fills} = useTheme()
  const strokeWidth = size * thickness
  return (
    <Svg width={size} height={size} aria-hidden>
      {fractions.map((fraction, index) => (
        <ProgressArc
          key={colors[index]}
          center={size / 2}
          radius={(size - strokeWidth) / 2 - index * strokeWidth * 1.16}
          strokeWidth={strokeWidth}
          fraction={fraction}
          color={fills[colors[index]]}
          trackColor={applyOpacity(fills[colors[index]], 0.17)}
        />
      ))}
    </Svg>
  )
}
