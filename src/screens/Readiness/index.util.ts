import type {ReadType} from '@data/models/access'
import type {BaselineComparison, ScoredReadiness} from '@domain/readiness/readiness'
import type {ReadinessTerm} from '@domain/readiness/readinessScore'
import {MORNING_CUTOFF_HOUR} from '@domain/readiness/readinessSeries'
import {SLEEP_NEED_MIN} from '@domain/sleep/sleepDebt'
import {joinQuantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

function describeComparison(
  type: 'hrv' | 'restingHR',
  {value, baselineMean}: BaselineComparison,
  {t, format}: Localization
): string {
  return t('scores.readiness.breakdown.againstNorm', {
    value: joinQuantity(format.metric(type, value)),
    norm: format.metricNumber(type, baselineMean)
  })
}

/** The day's value against its norm, or why the term is missing. */
export function describeTerm(
  term: ReadinessTerm,
  {hrv, restingHR, asleepMin}: ScoredReadiness,
  deniedTypes: readonly ReadType[],
  localization: Localization
): string {
  const {t, format} = localization
  if (deniedTypes.includes(term)) return t('common.state.notGranted')
  if (term === 'hrv') return describeComparison(term, hrv, localization)
  if (term === 'restingHR') {
    if (restingHR.status === 'scored') return describeComparison(term, restingHR, localization)
    return t(`scores.readiness.breakdown.${restingHR.status}`)
  }
  if (asleepMin === undefined) return t('scores.readiness.breakdown.notRecorded')
  return t('scores.readiness.breakdown.againstNeed', {
    value: joinQuantity(format.duration(asleepMin)),
    need: joinQuantity(format.duration(SLEEP_NEED_MIN))
  })
}

export function listBreakdownNotes(readiness: ScoredReadiness, {t, format}: Localization): string[] {
  const {hrv, score, unclampedScore, isProvisional} = readiness
  const time = format.timeOfDay(MORNING_CUTOFF_HOUR * 60)
  return [
    score !== unclampedScore && t('scores.readiness.breakdown.clamped', {total: format.number(unclampedScore), score}),
    isProvisional && t('scores.readiness.provisionalNote'),
    t(`scores.readiness.breakdown.window.${hrv.window}`, {source: hrv.sourceName, time})
  ].filter(note => note !== false)
}
