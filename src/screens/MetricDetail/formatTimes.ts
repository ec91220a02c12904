import type {TimeInterval} from '@data/models/time'
import type {Localization} from '@i18n/localization'

/** `23:04 – 06:58` */
export function formatTimes({start, end}: TimeInterval, {t, format}: Localization): string {
  return t('common.range', {from: format.time(start), to: format.time(end)})
}
