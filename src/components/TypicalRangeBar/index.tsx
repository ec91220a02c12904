import type {ReactElement} from 'react'

import {BandScale} from '@components/BandScale'
import type {MetricType} from '@data/models/metric'
import type {ValueRange} from '@data/models/sample'
import {getRangePosition} from '@domain/statistics/baseline'
import {useLocalization} from '@i18n/localization'

/** In widths of the range from its low limit, so that the range takes the middle half of the scale. */
const STOPS = [-0.5, 0, 1, 1.5]
const COLORS = [null, 'accent', null] as const
/** The scale values for a range without width. */
const FLAT_RANGE_VALUES = {below: -Infinity, within: 0.5, above: Infinity}

interface Props {
  type: MetricType
  range: ValueRange
  value?: number
}

function toScaleValue(value: number, range: ValueRange): number {
  const width = range.high - range.low
  return width < Number.EPSILON ? FLAT_RANGE_VALUES[getRangePosition(value, range)] : (value - range.low) / width
}

/** A value against its typical range, with the limits labelled. */
export function TypicalRangeBar({type, range, value}: Props): ReactElement {
  const {format} = useLocalization()
  return (
    <BandScale
      stops={STOPS}
      colors={COLORS}
      value={value === undefined ? null : toScaleValue(value, range)}
      activeIndex={null}
      markerColor={value !== undefined && getRangePosition(value, range) === 'within' ? 'accent' : 'warning'}
      formatStop={stop => format.metricNumber(type, stop === 0 ? range.low : range.high)}
    />
  )
}
