import type {ReactElement} from 'react'

import {BandScale} from '@components/BandScale'
import {BMI_BOUNDARIES, getBmiBandIndex} from '@domain/body/bmi'
import {type Localization, useLocalization} from '@i18n/localization'

const STOPS = [14, ...BMI_BOUNDARIES, 36]
/** One color for every band, because the scale does not rate the value. */
const COLORS = ['body', 'body', 'body', 'body'] as const

export function formatBmiBoundary(boundary: number, {format}: Localization): string {
  return format.number(boundary, Number.isInteger(boundary) ? 0 : 1)
}

export function BmiScale({bmi}: {bmi: number}): ReactElement {
  const localization = useLocalization()
  return (
    <BandScale
      stops={STOPS}
      colors={COLORS}
      value={bmi}
      activeIndex={getBmiBandIndex(bmi)}
      formatStop={stop => formatBmiBoundary(stop, localization)}
    />
  )
}
