import {Fragment, type ReactElement} from 'react'
import {G, Rect} from 'react-native-svg'

import {useTheme} from '@styles/theme'

import {DIMMED_BAR_OPACITY, hasHighlightedBar, listBarParts} from '../geometry/bars'
import type {Plot} from '../geometry/plot'
import type {BarsLayer, RangeBarsLayer} from '../types'

/** SelectionOverlay draws the selected or highlighted bar over these at full strength. */
export function Bars({layer, plot}: {layer: BarsLayer | RangeBarsLayer; plot: Plot}): ReactElement {
  const {colors} = useTheme()
  const bars = plot.xValues.flatMap((_, index) => listBarParts(layer, plot, index))
  const opacity = hasHighlightedBar(layer) ? DIMMED_BAR_OPACITY : 1
  return (
    <G>
      {bars.map(({color, radius, ...frame}, index) => (
        // The opaque rectangle keeps grid lines and bands from showing through the bar.
        <Fragment key={index}>
          <Rect {...frame} rx={radius} fill={colors.surface} />
          <Rect {...frame} rx={radius} fill={color} fillOpacity={opacity} />
        </Fragment>
      ))}
    </G>
  )
}
