import type {ReactElement} from 'react'

import {SegmentedControl} from '@components/SegmentedControl'
import {CHART_RANGES, type ChartRange} from '@data/models/time'
import {PRO_RANGES} from '@hooks/useChartRange'
import {useProGate} from '@hooks/useProGate'
import {useLocalization} from '@i18n/localization'

interface Props {
  value: ChartRange
  onChange: (range: ChartRange) => void
}

/** Week, Month, 6M and Year. The last two pass the Pro gate before `onChange` runs. */
export function RangeSelector({value, onChange}: Props): ReactElement {
  const {t} = useLocalization()
  const {isPro, requirePro} = useProGate()
  const options = CHART_RANGES.map(range => ({
    value: range,
    label: t(`common.chartRange.${range}`),
    hasProMark: !isPro && PRO_RANGES.includes(range)
  }))

  function selectRange(range: ChartRange): void {
    if (PRO_RANGES.includes(range)) requirePro(() => onChange(range))
    else onChange(range)
  }

  return <SegmentedControl options={options} value={value} onChange={selectRange} />
}
