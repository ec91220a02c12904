import {type Language, LANGUAGES} from '@data/models/config'
import {createTranslator} from '@i18n/createTranslator'

import {type GeneratedFiles, renderAndroidResources, SHARED_ANDROID_DIRECTORY, toAndroidResourceName} from './rendering'

/** The texts that show before any snapshot exists. */
const KEYS = [
  'today.name',
  'today.description',
  'trends.name',
  'trends.description',
  'lastWorkout.name',
  'lastWorkout.description',
  'readiness.name',
  'readiness.description',
  'native.empty',
  'native.watchEmpty'
] as const

const WATCH_INFO_KEYS = {
  NSHealthShareUsageDescription: 'native.watchHealthShare',
  NSHealthUpdateUsageDescription: 'native.watchHealthUpdate'
} as const

type WidgetKey = (typeof KEYS)[number] | (typeof WATCH_INFO_KEYS)[keyof typeof WATCH_INFO_KEYS]

function translateKey(language: Language, key: WidgetKey): string {
  return createTranslator(language, language)(`widgets.${key}`)
}

function renderStringCatalog(keysByName: [string, WidgetKey][]): string {
  const strings = keysByName.map(([name, key]) => {
    const localizations = LANGUAGES.map(language => [
      language === 'pt' ? 'pt-BR' : language,
      {stringUnit: {state: 'translated', value: translateKey(language, key)}}
    ])
    return [name, {extractionState: 'manual', localizations: Object.fromEntries(localizations)}]
  })
  return `${JSON.stringify({sourceLanguage: 'en', strings: Object.fromEntries(strings), version: '1.0'}, null, 2)}\n`
}

function escapeAndroidString(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/['"\\@]/g, '\\$&')
}

function renderAndroidStrings(language: Language): string {
  const elements = KEYS.map(
    key => `<string name="${toAndroidResourceName(key)}">${escapeAndroidString(translateKey(language, key))}</string>`
  )
  return renderAndroidResources(`src/i18n/locales/${language}/widgets.json`, elements)
}

export function generateStringFiles(): GeneratedFiles {
  const androidFiles = LANGUAGES.map(language => [
    `${SHARED_ANDROID_DIRECTORY}/res/${language === 'en' ? 'values' : `values-${language}`}/strings.xml`,
    renderAndroidStrings(language)
  ])
  return {
    'targets/_shared/Localizable.xcstrings': renderStringCatalog(KEYS.map(key => [key, key])),
    'targets/watch/InfoPlist.xcstrings': renderStringCatalog(Object.entries(WATCH_INFO_KEYS)),
    ...Object.fromEntries(androidFiles)
  }
}
