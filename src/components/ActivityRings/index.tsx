import {Fragment, type ReactElement} from 'react'
import Svg from 'react-native-svg'

import {ProgressArc} from '@components/ProgressArc'
import type {AccentColor} from '@data/models/appearance'
import {applyOpacity, useTheme} from '@styles/theme'

/** From the outer ring inwards. */
export const RING_COLORS: readonly AccentColor[] = ['energy', 'exercise', 'body']

const TRACK_OPACITY = 0.17
/** Progress past the goal shades the full ring: lighter in the dark theme, and darker in the light one. */
const EXCESS_OPACITY = 0.35

interface Props {
  size: number
  /** Progress toward each goal, from the outer ring inwards. */
  fractions: number[]
  colors?: readonly AccentColor[]
  /** The width of one ring, as a fraction of `size`. */
  thickness?: number
}

export function ActivityRings({size, fractions, colors = RING_COLORS, thickness = 0.11}: Props): ReactElement {
  const {fills, colors: palette} = useTheme()
  const excessColor = applyOpacity(palette.textPrimary, EXCESS_OPACITY)
  const strokeWidth = size * thickness
  return (
    <Svg width={size} height={size} aria-hidden>
      {fractions.map((fraction, index) => {
        const color = fills[colors[index]]
        const radius = (size - strokeWidth) / 2 - index * strokeWidth * 1.16
        const arc = {center: size / 2, radius, strokeWidth}
        return (
          <Fragment key={colors[index]}>
            <ProgressArc {...arc} fraction={fraction} color={color} trackColor={applyOpacity(color, TRACK_OPACITY)} />
            {fraction > 1 && <ProgressArc {...arc} fraction={fraction - 1} color={excessColor} trackColor="none" />}
          </Fragment>
        )
      })}
    </Svg>
  )
}
