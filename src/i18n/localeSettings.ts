import type {Calendar, Locale} from 'expo-localization'

import {type DashboardConfig, type Language, LANGUAGES, type UnitSystem} from '@data/models/config'

export interface LocaleSettings {
  language: Language
  /** The BCP 47 tag that numbers and dates follow. */
  locale: string
  units: UnitSystem
  /** Null leaves the choice to the locale. */
  uses24HourClock: boolean | null
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number
}

const IMPERIAL_REGIONS = ['US', 'LR', 'MM']
const MONDAY = 1

function findSystemLanguage(deviceLocales: Locale[]): Language {
  const supportedLanguages = deviceLocales.flatMap(({languageCode}) => LANGUAGES.filter(code => code === languageCode))
  return supportedLanguages[0] ?? 'en'
}

function getSystemUnits({measurementSystem, regionCode}: Locale): UnitSystem {
  if (measurementSystem) return measurementSystem === 'us' ? 'imperial' : 'metric'
  return IMPERIAL_REGIONS.includes(regionCode ?? '') ? 'imperial' : 'metric'
}

/** Replaces each `system` choice in `config` with the phone's own setting. */
export function resolveLocaleSettings(
  config: Pick<DashboardConfig, 'language' | 'units'>,
  deviceLocales: Locale[],
  calendar: Calendar
): LocaleSettings {
  const language = config.language === 'system' ? findSystemLanguage(deviceLocales) : config.language
  const {regionCode} = deviceLocales[0]
  return {
    language,
    locale: regionCode ? `${language}-${regionCode}` : language,
    units: config.units === 'system' ? getSystemUnits(deviceLocales[0]) : config.units,
    uses24HourClock: calendar.uses24hourClock,
    // expo-localization numbers Sunday as 1.
    firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY
  }
}
