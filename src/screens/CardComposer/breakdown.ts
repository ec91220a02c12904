import {max} from 'd3-array'

import {getZoneFill, getZoneName} from '@components/zoneAppearance'
import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import type {ZoneDurations} from '@data/models/scores'
import {getDistanceUnitM} from '@domain/workouts/distanceUnit'
import {findFastestSplit, type Split} from '@domain/workouts/splits'
import {MISSING_VALUE} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'
import {applyOpacity, LIGHT_THEME} from '@styles/theme'

import type {CardBreakdown} from './card/CardContent'

const MUTED_BAR_OPACITY = 0.35

/** Each bar is labelled with the distance at its end, and is as long as its speed. Null for fewer than two splits. */
export function createSplitsBreakdown(
  splits: Split[],
  activityType: ActivityType,
  {format, units}: Localization
): CardBreakdown | null {
  const highestSpeedMps = max(splits, ({speedMps}) => speedMps)
  if (splits.length < 2 || !highestSpeedMps) return null

  const fill = LIGHT_THEME.fills[ACTIVITIES[activityType].color]
  const fastestSplit = findFastestSplit(splits)

  function formatEndDistance({distanceM, isPartial}: Split, index: number): string {
    const endM = index * splits[0].distanceM + distanceM
    if (isPartial) return format.distance(endM, activityType)[0].value
    return format.number(endM / getDistanceUnitM(activityType, units))
  }

  return {
    kind: 'splits',
    labelHeading: format.distance(0, activityType)[0].unit ?? '',
    valueHeading: format.speed(1, activityType)[0].unit ?? '',
    bars: splits.map((split, index) => ({
      label: formatEndDistance(split, index),
      value: split.speedMps ? format.speed(split.speedMps, activityType)[0].value : MISSING_VALUE,
      lengthRatio: (split.speedMps ?? 0) / highestSpeedMps,
      fill: split === fastestSplit ? fill : applyOpacity(fill, MUTED_BAR_OPACITY)
    }))
  }
}

/** One bar for each zone, and one for the time below zone 1 when there is any. Null when no time is covered. */
export function createZonesBreakdown(zoneDurations: ZoneDurations, {t, format}: Localization): CardBreakdown | null {
  const longestS = max(zoneDurations)
  if (!longestS) return null

  const bars = zoneDurations.map((durationS, zone) => ({
    label: getZoneName(t, zone),
    value: format.stopwatch(durationS),
    lengthRatio: durationS / longestS,
    fill: getZoneFill(LIGHT_THEME, zone)
  }))
  return {
    kind: 'zones',
    labelHeading: t('workoutDetail.zones.title'),
    valueHeading: '',
    bars: zoneDurations[0] >= 1 ? bars : bars.slice(1)
  }
}
