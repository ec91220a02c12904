import {SNAPSHOT_VERSION, type WidgetSnapshot} from '@data/models/snapshot'
import {getDayEnd, toDayKey} from '@domain/time/days'
import type {Localization} from '@i18n/localization'
import type {MetricContent, SnapshotContent} from '@queries/snapshot/loadSnapshotContent'

import {buildMetric, buildReadiness, buildRings, buildTrend, buildWorkout, createLink} from './snapshotParts'

export interface SnapshotSettings {
  isPro: boolean
  stressAlerts: boolean
}

function describeSteps({reading}: MetricContent, t: Localization['t']): string {
  if (reading?.kind === 'value') return t('widgets.snapshot.steps', {count: Math.round(reading.value.value)})
  return t(reading ? 'widgets.snapshot.noSteps' : 'common.state.notGranted')
}

function buildTexts({loadedAt, steps, workouts}: SnapshotContent, {t, format}: Localization): WidgetSnapshot['texts'] {
  const time = format.time(loadedAt)
  return {
    today: t('widgets.today.name'),
    trends: t('widgets.trends.name'),
    lastWorkout: t('widgets.lastWorkout.name'),
    readiness: t('widgets.readiness.name'),
    workouts: t('common.tab.Workouts'),
    vitals: t('widgets.snapshot.vitals'),
    steps: describeSteps(steps, t),
    updated: t('widgets.snapshot.updated', {time}),
    staleUpdated: t('widgets.snapshot.staleUpdated', {date: format.date(toDayKey(loadedAt), 'dayMonth'), time}),
    stale: t('widgets.snapshot.stale'),
    locked: t('widgets.snapshot.locked'),
    noTrends: t('widgets.snapshot.noTrends'),
    noWorkouts: t(workouts ? 'widgets.snapshot.noWorkouts' : 'common.state.notGranted'),
    stressTitle: t('widgets.stress.notificationTitle'),
    stressBody: t('widgets.stress.notificationBody')
  }
}

export function buildSnapshot(
  content: SnapshotContent,
  {isPro, stressAlerts}: SnapshotSettings,
  localization: Localization
): WidgetSnapshot {
  const today = toDayKey(content.loadedAt)
  const recentWorkouts = (content.workouts ?? []).map(workout => buildWorkout(workout, today, localization))
  const lastWorkout = recentWorkouts.at(0)
  return {
    version: SNAPSHOT_VERSION,
    updatedAt: content.loadedAt,
    staleAt: getDayEnd(today),
    isPro,
    star: buildMetric(content.star, today, localization),
    rings: buildRings(content.rings ?? [], localization),
    trends: content.changes.map(change => buildTrend(change, localization)),
    lastWorkout: lastWorkout && {...lastWorkout, routeOutline: content.routeOutline},
    recentWorkouts,
    readiness: buildReadiness(content.readiness, today, localization),
    vitals: content.vitals.map(vital => buildMetric(vital, today, localization)),
    stressThresholds: stressAlerts ? (content.stressThresholds ?? undefined) : undefined,
    texts: buildTexts(content, localization),
    links: {dashboard: createLink(''), workouts: createLink('workouts'), paywall: createLink('paywall')}
  }
}
