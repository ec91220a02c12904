import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {BandScale} from '@components/BandScale'
import type {AccentColor} from '@data/models/appearance'
import {LOAD_BAND_LIMITS, type LoadBand, type TrainingLoad} from '@domain/trainingLoad/trainingLoad'
import {useLocalization} from '@i18n/localization'
import type {ColorName} from '@styles/palette'

export const SCALE_BANDS = ['low', 'optimal', 'elevated', 'high'] as const

export const BAND_COLORS = {
  low: 'body',
  optimal: 'accent',
  elevated: 'warning',
  high: 'danger',
  buildingBaseline: undefined
} as const satisfies Record<LoadBand, AccentColor | undefined>

/** The ends are chosen so that the labels 1.3 and 1.5 stay apart on a tile. */
const SCALE_STOPS = [0.6, LOAD_BAND_LIMITS.optimalMin, LOAD_BAND_LIMITS.optimalMax, LOAD_BAND_LIMITS.elevatedMax, 1.7]

/** A ratio against an incomplete baseline can reach 4, so it is shown with less emphasis. */
export function getRatioColor(band: LoadBand): ColorName {
  return band === 'buildingBaseline' ? 'textSecondary' : 'textPrimary'
}

export function LoadBandBadge({band, testID}: {band: LoadBand; testID?: string}): ReactElement {
  const {t} = useLocalization()
  return <Badge testID={testID} label={t(`scores.load.band.${band}`)} color={BAND_COLORS[band]} />
}

/** While the baseline is building, the ratio has no band, so the scale has no marker. */
export function LoadBandScale({ratio, band}: Pick<TrainingLoad, 'ratio' | 'band'>): ReactElement {
  const {format} = useLocalization()
  const hasBand = band !== 'buildingBaseline'
  return (
    <BandScale
      stops={SCALE_STOPS}
      colors={SCALE_BANDS.map(scaleBand => BAND_COLORS[scaleBand])}
      value={hasBand ? ratio : null}
      activeIndex={hasBand ? SCALE_BANDS.indexOf(band) : null}
      formatStop={stop => format.number(stop, 1)}
    />
  )
}
