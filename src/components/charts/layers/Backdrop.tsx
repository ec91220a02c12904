import {scaleLinear} from 'd3-scale'
import type {ReactElement} from 'react'
import {Path} from 'react-native-svg'

import {getExtent} from '../geometry/layerValues'
import {createAreaPath, listSegments} from '../geometry/lines'
import {type Plot, PLOT_INSET} from '../geometry/plot'
import type {BackdropLayer} from '../types'

export function Backdrop({layer, plot}: {layer: BackdropLayer; plot: Plot}): ReactElement | null {
  const extent = getExtent(layer.values)
  if (!extent) return null

  const yScale = scaleLinear([extent.low, extent.high], [plot.height - PLOT_INSET, plot.height / 2])
  const segments = listSegments(layer.values, {...plot, yScale}, Infinity)
  return <Path d={createAreaPath(segments, plot.height)} fill={layer.color} fillOpacity={0.14} />
}
