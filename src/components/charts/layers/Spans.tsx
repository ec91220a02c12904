import type {ReactElement} from 'react'
import {G, Rect} from 'react-native-svg'

import type {Plot} from '../geometry/plot'
import type {SpansLayer} from '../types'

const ROW_FILL_RATIO = 0.72
const MIN_SPAN_WIDTH = 2
const MAX_SPAN_RADIUS = 4

export function Spans({layer, plot: {xScale, yScale}}: {layer: SpansLayer; plot: Plot}): ReactElement {
  return (
    <G>
      {layer.spans.map(({start, end, row, color}, index) => {
        const width = Math.max(xScale(end) - xScale(start), MIN_SPAN_WIDTH)
        const height = Math.abs(yScale(row + 0.5) - yScale(row - 0.5)) * ROW_FILL_RATIO
        const frame = {x: xScale(start), y: yScale(row) - height / 2, width, height}
        return <Rect key={index} {...frame} rx={Math.min(MAX_SPAN_RADIUS, width / 2)} fill={color} />
      })}
    </G>
  )
}
