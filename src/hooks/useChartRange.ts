import {useState} from 'react'

import type {ChartRange} from '@data/models/time'

import {useIsPro} from './useIsPro'

export const PRO_RANGES: ChartRange[] = ['sixMonths', 'year']

/** The selected range. A Pro range falls back to Month while the user is not Pro, as after an expiry. */
export function useChartRange(initialRange: ChartRange): [ChartRange, (range: ChartRange) => void] {
  const isPro = useIsPro()
  const [range, setRange] = useState(initialRange)
  return [isPro || !PRO_RANGES.includes(range) ? range : 'month', setRange]
}
