import type {Translate} from '@i18n/createTranslator'
import type {ColorName} from '@styles/palette'
import {type Theme, ZONE_COLORS} from '@styles/theme'

/** `zone` is 1 to 5, or 0 for the time below zone 1. */
export function getZoneTextColor(zone: number): ColorName {
  return zone === 0 ? 'textMuted' : ZONE_COLORS[zone - 1]
}

export function getZoneFill({colors, fills}: Theme, zone: number): string {
  return zone === 0 ? colors.textMuted : fills[ZONE_COLORS[zone - 1]]
}

export function getZoneName(t: Translate, zone: number): string {
  return zone === 0 ? t('workoutDetail.zones.below') : t('workoutDetail.zones.zone', {zone})
}
