import {I18n} from 'i18n-js'

import type {Language} from '@data/models/config'

import {type TranslationKey, TRANSLATIONS} from './translations'

/** `count` selects the plural form. A number is written in the locale's format, so pass a year as a string. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string

/** CLDR's "one" category. Hermes has no plural rules of its own. */
function isSingular(language: Language, count: number): boolean {
  if (language === 'ja') return false
  return language === 'fr' || language === 'pt' ? Math.abs(count) < 2 : Math.abs(count) === 1
}

export function createTranslator(language: Language, locale: string): Translate {
  const numberFormat = new Intl.NumberFormat(locale)
  const i18n = new I18n(TRANSLATIONS, {locale: language, defaultLocale: 'en', enableFallback: true})
  i18n.pluralization.register(language, (_i18n, count) => [isSingular(language, count) ? 'one' : 'other'])
  // One pass, so that a placeholder inside a value (a source name, a note) stays text.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => {
      const value: unknown = values[name] ?? placeholder
      return typeof value === 'number' ? numberFormat.format(value) : String(value)
    })
  return (key, values) => i18n.t(key, values)
}
