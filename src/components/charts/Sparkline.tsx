import {View} from 'react-native'
import type {ReactElement} from 'react'
import Svg from 'react-native-svg'

import type {ValueRange} from '@data/models/sample'
import {useViewSize} from '@hooks/useViewSize'

import {createSparklinePlot} from './geometry/plot'
import {Layer} from './layers/Layer'
import type {ChartLayer, Series} from './types'

interface Props {
  values: Series
  color: string
  band?: ValueRange | null
  height?: number
  /** The longest distance, in indexes, that the line bridges. Without it, the line breaks at each null. */
  maxGap?: number
}

/** A line without axes that fills its parent's width. Screen readers skip it, so its parent states the value. */
export function Sparkline({values, color, band, height = 48, maxGap}: Props): ReactElement {
  const {size, onLayout} = useViewSize()
  const width = size?.width ?? 0
  const layers: ChartLayer[] = [{kind: 'line', values, color, maxGap, hasEndDot: true}]
  if (band) layers.unshift({kind: 'band', range: band, color})
  const plot = createSparklinePlot(width, height, values.length, layers)

  return (
    <View style={{height}} onLayout={onLayout} aria-hidden>
      {width > 0 && (
        <Svg width={width} height={height}>
          {layers.map((layer, index) => (
            <Layer key={index} layer={layer} plot={plot} />
          ))}
        </Svg>
      )}
    </View>
  )
}
