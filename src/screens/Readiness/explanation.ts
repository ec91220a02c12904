import {getReadinessColor, getReadinessLabel} from '@components/readinessAppearance'
import type {Explanation} from '@components/ScoreScreen/ExplanationSheet'
import {METRICS} from '@data/models/metricTable'
import {MAX_SCORE, READINESS_TERMS, READINESS_THRESHOLDS} from '@domain/readiness/readinessScore'
import type {Localization} from '@i18n/localization'

const LEVEL_RANGES = [
  {from: READINESS_THRESHOLDS.high, to: MAX_SCORE},
  {from: READINESS_THRESHOLDS.typical, to: READINESS_THRESHOLDS.high - 1},
  {from: 0, to: READINESS_THRESHOLDS.typical - 1}
]

export function getReadinessExplanation(localization: Localization): Explanation {
  const {t} = localization
  return {
    title: t('scores.readiness.about.title'),
    intro: t('scores.readiness.about.intro'),
    parts: READINESS_TERMS.map(term => ({
      title: t(`common.metric.${term}`),
      text: t(`scores.readiness.about.${term}`),
      icon: METRICS[term].icon,
      color: METRICS[term].color
    })),
    levelsTitle: t('scores.readiness.about.levels'),
    levels: LEVEL_RANGES.map(range => ({
      label: getReadinessLabel(range.from, localization),
      range: t('common.numberRange', range),
      color: getReadinessColor(range.from)
    })),
    limits: t('scores.readiness.about.limits')
  }
}
