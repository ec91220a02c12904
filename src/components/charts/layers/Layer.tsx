import type {ReactElement} from 'react'

import type {Plot} from '../geometry/plot'
import type {ChartLayer} from '../types'
import {Backdrop} from './Backdrop'
import {Band} from './Band'
import {Bars} from './Bars'
import {Dots} from './Dots'
import {Intervals} from './Intervals'
import {Line} from './Line'
import {ReferenceLine} from './ReferenceLine'
import {Spans} from './Spans'

export function Layer({layer, plot}: {layer: ChartLayer; plot: Plot}): ReactElement {
  switch (layer.kind) {
    case 'bars':
    case 'rangeBars':
      return <Bars layer={layer} plot={plot} />
    case 'line':
      return <Line layer={layer} plot={plot} />
    case 'dots':
      return <Dots layer={layer} plot={plot} />
    case 'band':
      return <Band layer={layer} plot={plot} />
    case 'referenceLine':
      return <ReferenceLine layer={layer} plot={plot} />
    case 'intervals':
      return <Intervals layer={layer} plot={plot} />
    case 'spans':
      return <Spans layer={layer} plot={plot} />
    case 'backdrop':
      return <Backdrop layer={layer} plot={plot} />
  }
}
