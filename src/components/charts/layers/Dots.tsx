import type {ReactElement} from 'react'
import {Circle, G} from 'react-native-svg'

import {listSegments} from '../geometry/lines'
import type {Plot} from '../geometry/plot'
import type {DotsLayer} from '../types'

const DENSE_POINT_COUNT = 60

export function Dots({layer, plot}: {layer: DotsLayer; plot: Plot}): ReactElement {
  const points = listSegments(layer.values, plot).flat()
  const radius = points.length > DENSE_POINT_COUNT ? 1.5 : 2.5
  return (
    <G fill={layer.color} fillOpacity={0.55}>
      {points.map(({x, y}, index) => (
        <Circle key={index} cx={x} cy={y} r={radius} />
      ))}
    </G>
  )
}
