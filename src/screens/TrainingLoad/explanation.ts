import {BAND_COLORS, SCALE_BANDS} from '@components/LoadBand'
import type {Explanation} from '@components/ScoreScreen/ExplanationSheet'
import {LOAD_BAND_LIMITS} from '@domain/trainingLoad/trainingLoad'
import type {Localization} from '@i18n/localization'

/** The smallest difference between two ratios. */
const RATIO_STEP = 0.01

export function getLoadExplanation({t, format}: Localization): Explanation {
  const {optimalMin, optimalMax, elevatedMax} = LOAD_BAND_LIMITS
  const formatRatio = (ratio: number): string => format.number(ratio, 2)
  const bandRanges = {
    low: t('scores.load.about.below', {limit: formatRatio(optimalMin)}),
    optimal: t('common.numberRange', {from: formatRatio(optimalMin), to: formatRatio(optimalMax)}),
    elevated: t('common.numberRange', {from: formatRatio(optimalMax + RATIO_STEP), to: formatRatio(elevatedMax)}),
    high: t('scores.load.about.above', {limit: formatRatio(elevatedMax)})
  }
  return {
    title: t('scores.load.about.title'),
    intro: t('scores.load.about.intro'),
    parts: [
      {
        title: t('scores.load.about.workoutTitle'),
        text: t('scores.load.about.workout'),
        icon: 'run',
        color: 'exercise'
      },
      {
        title: t('scores.load.about.ratioTitle'),
        text: t('scores.load.about.ratio'),
        icon: 'scale-balance',
        color: 'accent'
      },
      {
        title: t('scores.load.about.estimatedTitle'),
        text: t('scores.load.about.estimated'),
        icon: 'approximately-equal',
        color: 'body'
      }
    ],
    levelsTitle: t('scores.load.about.bands'),
    levels: SCALE_BANDS.map(band => ({
      label: t(`scores.load.band.${band}`),
      range: bandRanges[band],
      color: BAND_COLORS[band]
    })),
    limits: t('scores.load.about.limits')
  }
}
