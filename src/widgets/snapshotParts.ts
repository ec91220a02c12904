import {RING_COLORS} from '@components/ActivityRings'
import {describeUnscoredReadiness, getReadinessColor, getReadinessLabel} from '@components/readinessAppearance'
import {ACTIVITIES} from '@data/models/activityTable'
import {METRICS} from '@data/models/metricTable'
import type {SnapshotColor, SnapshotMetric, SnapshotWorkout, WidgetSnapshot} from '@data/models/snapshot'
import type {DayKey} from '@data/models/time'
import type {Workout} from '@data/models/workout'
import type {MetricChange} from '@domain/metrics/summary'
import type {Readiness} from '@domain/readiness/readiness'
import {shiftDay, toDayKey} from '@domain/time/days'
import {joinQuantity, MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'
import {describeChange, formatSummary} from '@i18n/metricSummary'
import type {ActivityRing} from '@queries/metrics/loadActivityRings'
import type {MetricContent} from '@queries/snapshot/loadSnapshotContent'
import {type ColorName, DARK_PALETTE, LIGHT_PALETTE} from '@styles/palette'
import {DARK_THEME, LIGHT_THEME} from '@styles/theme'

export function createLink(path: string): string {
  return `tidemark://${path}`
}

function getColor(name: ColorName): SnapshotColor {
  return {light: LIGHT_PALETTE[name], dark: DARK_PALETTE[name]}
}

function toParts(quantity: Quantity): SnapshotMetric['parts'] {
  return quantity.map(({value, unit = ''}) => ({value, unit}))
}

function describeReading(
  {reading}: MetricContent,
  today: DayKey,
  {t, format}: Localization
): Pick<SnapshotMetric, 'value' | 'caption' | 'staleCaption'> {
  switch (reading?.kind) {
    case 'value': {
      const {value, day} = reading.value
      if (day === today) return {value}
      const staleCaption = day === shiftDay(today, -1) ? format.date(day, 'dayMonth') : undefined
      return {value, caption: format.relativeDay(day, today), staleCaption}
    }
    case 'shortSleep':
    case 'inBed':
      return {value: reading.minutes, caption: t(`dashboard.card.${reading.kind}`)}
    case 'sourcesOff':
    case 'noHeight':
      return {caption: t(`dashboard.card.${reading.kind}`)}
    case 'noData':
      return {caption: t('common.state.noData')}
    case undefined:
      return {caption: t('common.state.notGranted')}
  }
}

/** `value` and `unit` are canonical. `parts` is in the user's units. */
export function buildMetric(content: MetricContent, today: DayKey, localization: Localization): SnapshotMetric {
  const {type} = content
  const {value, caption, staleCaption} = describeReading(content, today, localization)
  return {
    type,
    value,
    unit: METRICS[type].unit,
    label: localization.t(`common.metric.${type}`),
    parts: value === undefined ? [] : toParts(localization.format.metric(type, value)),
    caption,
    staleCaption,
    color: getColor(METRICS[type].color),
    url: createLink(`metrics/${type}`)
  }
}

export function buildRings(rings: ActivityRing[], {t, format}: Localization): WidgetSnapshot['rings'] {
  return rings.map(({type, value, goal}, index) => ({
    label: t(`common.ring.${type}`),
    fraction: Math.min((value ?? 0) / goal, 1),
    text: `${value === null ? MISSING_VALUE : format.metricNumber(type, value)} / ${joinQuantity(format.metric(type, goal))}`,
    color: {light: LIGHT_THEME.fills[RING_COLORS[index]], dark: DARK_THEME.fills[RING_COLORS[index]]}
  }))
}

export function buildTrend(
  {type, deltaPct}: MetricChange,
  localization: Localization
): WidgetSnapshot['trends'][number] {
  const summary = {kind: 'percentChange', deltaPct} as const
  return {
    type,
    deltaPct,
    label: localization.t(`common.metric.${type}`),
    changeText: describeChange(localization, type, summary)?.label ?? '',
    sentence: formatSummary(localization, type, summary),
    color: getColor(METRICS[type].color),
    url: createLink(`metrics/${type}`)
  }
}

export function buildWorkout(workout: Workout, today: DayKey, {t, format}: Localization): SnapshotWorkout {
  const {id, activityType, durationS, distanceM} = workout
  const day = toDayKey(workout.start)
  const createCaption = (dayText: string): string =>
    distanceM ? `${format.stopwatch(durationS)} · ${dayText}` : dayText
  return {
    type: activityType,
    durationS,
    distanceM,
    label: t(`common.activity.${activityType}`),
    parts: toParts(distanceM ? format.distance(distanceM, activityType) : format.duration(durationS / 60)),
    caption: createCaption(format.relativeDay(day, today)),
    staleCaption: createCaption(format.date(day, 'dayMonth')),
    routeOutline: [],
    color: getColor(ACTIVITIES[activityType].color),
    url: createLink(`workouts/${encodeURIComponent(id)}`)
  }
}

export function buildReadiness(
  readiness: Readiness | null,
  today: DayKey,
  localization: Localization
): WidgetSnapshot['readiness'] {
  if (readiness?.status === 'scored') {
    const {score} = readiness
    return {score, label: getReadinessLabel(score, localization), color: getColor(getReadinessColor(score))}
  }
  const label = readiness
    ? describeUnscoredReadiness(readiness, today, localization).title
    : localization.t('common.state.notGranted')
  return {label, color: getColor('textMuted')}
}
