import type {ReactElement} from 'react'
import {G, Rect} from 'react-native-svg'

import {listBarParts} from '../geometry/bars'
import type {Plot} from '../geometry/plot'
import type {BarsLayer, RangeBarsLayer} from '../types'

/** SelectionOverlay draws the selected or highlighted bar over these at full strength. */
const BAR_OPACITY = 0.6

export function Bars({layer, plot}: {layer: BarsLayer | RangeBarsLayer; plot: Plot}): ReactElement {
  const bars = plot.xValues.flatMap((_, index) => listBarParts(layer, plot, index))
  return (
    <G fillOpacity={BAR_OPACITY}>
      {bars.map(({color, radius, ...frame}, index) => (
        <Rect key={index} {...frame} rx={radius} fill={color} />
      ))}
    </G>
  )
}
