import type {ReactElement} from 'react'
import {Line} from 'react-native-svg'

import type {Plot} from '../geometry/plot'
import type {ReferenceLineLayer} from '../types'

export function ReferenceLine({layer, plot}: {layer: ReferenceLineLayer; plot: Plot}): ReactElement {
  const y = plot.yScale(layer.value)
  return <Line x1={0} x2={plot.width} y1={y} y2={y} stroke={layer.color} strokeWidth={1.25} strokeDasharray={[4, 4]} />
}
