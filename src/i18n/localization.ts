import {createContext, useContext} from 'react'

import {createTranslator, type Translate} from './createTranslator'
import {createDateFormat, type DateFormat} from './format/dateFormat'
import {createMetricFormat, type MetricFormat} from './format/metricFormat'
import {createNumberFormat, type NumberFormat} from './format/numberFormat'
import {createWorkoutFormat, type WorkoutFormat} from './format/workoutFormat'
import type {LocaleSettings} from './localeSettings'

export interface Localization extends LocaleSettings {
  t: Translate
  format: NumberFormat & DateFormat & MetricFormat & WorkoutFormat
}

export function createLocalization(settings: LocaleSettings): Localization {
  const t = createTranslator(settings.language, settings.locale)
  const numbers = createNumberFormat(settings.locale)
  const format = {
    ...numbers,
    ...createDateFormat(settings, t),
    ...createMetricFormat(settings.units, t, numbers),
    ...createWorkoutFormat(settings.units, t, numbers)
  }
  return {...settings, t, format}
}

export const LocalizationContext = createContext<Localization | null>(null)

export function useLocalization(): Localization {
  const localization = useContext(LocalizationContext)
  if (!localization) throw new Error('useLocalization was called outside LocalizationContext.')
  return localization
}
