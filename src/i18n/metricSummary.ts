import type {AccentColor, IconName} from '@data/models/appearance'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {MetricSummary} from '@domain/metrics/summary'

import {joinQuantity} from './format/quantity'
import type {Localization} from './localization'

/** A translation marks its emphasised words with a pair of these. */
const EMPHASIS_MARK = '*'

/** The parts of a `MetricSummary` that its texts use. */
type Summary = MetricSummary | {kind: 'percentChange'; deltaPct: number}

export interface SummaryChange {
  direction: 'up' | 'down'
  /** `▲ 9%` */
  label: string
  /** `▲ 9% this week` */
  chipLabel: string
  tone: 'favourable' | 'unfavourable' | 'neutral'
  /** The tone's color. A neutral change takes the metric's own. */
  color: AccentColor
  icon: IconName
}

interface Change {
  direction: 'up' | 'down'
  amount: string
}

function formatMagnitude({format}: Localization, type: MetricType, change: number): string {
  const value = format.number(Math.abs(format.convertMetric(type, change)), METRICS[type].fractionDigits)
  return joinQuantity([{value, unit: format.metricUnit(type)}])
}

/** Null without a change, and for a weekly rate that rounds to zero. */
function getChange(localization: Localization, type: MetricType, summary: Summary): Change | null {
  const createChange = (delta: number, amount: string): Change => ({direction: delta > 0 ? 'up' : 'down', amount})
  if (summary.kind === 'percentChange') {
    return createChange(summary.deltaPct, localization.format.percent(Math.abs(summary.deltaPct) / 100))
  }
  if (summary.kind === 'degreeChange') {
    return createChange(summary.deltaCelsius, formatMagnitude(localization, type, summary.deltaCelsius))
  }
  if (summary.kind !== 'trend' || summary.weeklyRate === null) return null
  const amount = formatMagnitude(localization, type, summary.weeklyRate)
  return amount === formatMagnitude(localization, type, 0) ? null : createChange(summary.weeklyRate, amount)
}

function formatMarkedSentence(localization: Localization, type: MetricType, summary: Summary): string {
  const {t, format} = localization
  if (summary.kind === 'insufficientData') return t('metrics.summary.insufficient')

  const change = getChange(localization, type, summary)
  if (summary.kind === 'trend') {
    const trend = joinQuantity(format.metric(type, summary.trend))
    if (change) return t(`metrics.summary.trend.${change.direction}`, {trend, rate: change.amount})
    return t(summary.weeklyRate === null ? 'metrics.summary.trend.unknownRate' : 'metrics.summary.trend.steady', {
      trend
    })
  }

  const subject = t(`metrics.subject.${type}`)
  return t(`metrics.summary.${change?.direction ?? 'steady'}`, {subject, amount: change?.amount ?? ''})
}

/** The sentence in runs, for a card that sets its key words in bold. */
export function formatSummaryRuns(
  localization: Localization,
  type: MetricType,
  summary: Summary
): {text: string; isEmphasized: boolean}[] {
  return formatMarkedSentence(localization, type, summary)
    .split(EMPHASIS_MARK)
    .map((text, index) => ({text, isEmphasized: index % 2 === 1}))
    .filter(({text}) => text !== '')
}

/** `Resting heart rate is 6% lower than your recent norm.` */
export function formatSummary(localization: Localization, type: MetricType, summary: Summary): string {
  return formatMarkedSentence(localization, type, summary).replaceAll(EMPHASIS_MARK, '')
}

function getTone(type: MetricType, direction: Change['direction']): SummaryChange['tone'] {
  const {favourableDirection} = METRICS[type]
  if (favourableDirection === null) return 'neutral'
  return direction === favourableDirection ? 'favourable' : 'unfavourable'
}

/** The short form of a summary, or null when it reports no change. */
export function describeChange(localization: Localization, type: MetricType, summary: Summary): SummaryChange | null {
  const change = getChange(localization, type, summary)
  if (!change) return null

  const {direction, amount} = change
  const label = `${direction === 'up' ? '▲' : '▼'} ${amount}`
  const tone = getTone(type, direction)
  const colorsByTone = {favourable: 'accent', unfavourable: 'warning', neutral: METRICS[type].color} as const
  return {
    direction,
    label,
    chipLabel: localization.t(summary.kind === 'trend' ? 'metrics.chip.perWeek' : 'metrics.chip.thisWeek', {
      change: label
    }),
    tone,
    color: colorsByTone[tone],
    icon: direction === 'up' ? 'trending-up' : 'trending-down'
  }
}
