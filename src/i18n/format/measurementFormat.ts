import type {WritableType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {toDayKey} from '@domain/time/days'

import type {Localization} from '../localization'
import type {Quantity} from './quantity'

export function formatMeasurement(type: WritableType, value: number, {format}: Localization): Quantity {
  return type === 'height' ? format.height(value) : format.metric(type, value)
}

/** `Today, 07:12` */
export function formatDayAndTime(time: number, today: DayKey, {t, format}: Localization): string {
  return t('common.dayAndTime', {day: format.relativeDay(toDayKey(time), today), time: format.time(time)})
}
