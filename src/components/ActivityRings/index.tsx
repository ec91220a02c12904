import {Fragment, type ReactElement} from 'react'
import Svg from 'react-native-svg'

import {ProgressArc} from '@components/ProgressArc'
import type {AccentColor} from '@data/models/appearance'
import {applyOpacity, useTheme} from '@styles/theme'

/** From the outer ring inwards. */
export const RING_COLORS: readonly AccentColor[] = ['energy', 'exercise', 'body']

/** The gap that separates the tip of a second lap from the first, in points. */
const LAP_GAP_LENGTH = 2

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
  const strokeWidth = size * thickness
  return (
    <Svg width={size} height={size} aria-hidden>
      {fractions.map((fraction, index) => {
        const color = fills[colors[index]]
        const radius = (size - strokeWidth) / 2 - index * strokeWidth * 1.16
        const arc = {center: size / 2, radius, strokeWidth, color}
        const lapFraction = Math.max(fraction % 1, 0.001)
        return (
          <Fragment key={colors[index]}>
            <ProgressArc {...arc} fraction={fraction} trackColor={applyOpacity(color, 0.17)} />
            {fraction >= 1 && (
              <>
                <ProgressArc
                  {...arc}
                  strokeWidth={strokeWidth - 0.5}
                  fraction={lapFraction + LAP_GAP_LENGTH / (2 * Math.PI * radius)}
                  color={palette.surface}
                  trackColor="none"
                />
                <ProgressArc {...arc} fraction={lapFraction} trackColor="none" />
              </>
            )}
          </Fragment>
        )
      })}
    </Svg>
  )
}
