import type {ReactElement} from 'react'
import {G, Rect} from 'react-native-svg'

import type {Plot} from '../geometry/plot'
import type {IntervalsLayer} from '../types'

export function Intervals({layer, plot: {xScale, height}}: {layer: IntervalsLayer; plot: Plot}): ReactElement {
  return (
    <G fill={layer.color} fillOpacity={0.16}>
      {layer.intervals.map(({start, end}, index) => (
        <Rect key={index} x={xScale(start)} width={xScale(end) - xScale(start)} height={height} rx={4} />
      ))}
    </G>
  )
}
