import type {ReactElement} from 'react'
import {Path, Rect} from 'react-native-svg'

import {createBandPath} from '../geometry/lines'
import type {Plot} from '../geometry/plot'
import type {BandLayer} from '../types'

const BAND_OPACITY = 0.12

export function Band({layer: {range, color}, plot}: {layer: BandLayer; plot: Plot}): ReactElement {
  if (Array.isArray(range)) return <Path d={createBandPath(range, plot)} fill={color} fillOpacity={BAND_OPACITY} />

  const [lowY, highY] = [plot.yScale(range.low), plot.yScale(range.high)]
  return (
    <Rect
      y={Math.min(lowY, highY)}
      width={plot.width}
      height={Math.abs(lowY - highY)}
      rx={4}
      fill={color}
      fillOpacity={BAND_OPACITY}
    />
  )
}
