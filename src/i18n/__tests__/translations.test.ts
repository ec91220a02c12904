import {LANGUAGES} from '@data/models/config'

import {createTranslator} from '../createTranslator'
import {TRANSLATIONS} from '../translations'

function listTexts(node, path = '') {
  if (typeof node === 'string') return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${path}.${key}`))
}

/** Each key with its placeholders. A singular may spell its count out. */
function mapPlaceholdersByKey(language) {
  return Object.fromEntries(
    listTexts(TRANSLATIONS[language]).map(([key, text]) => {
      const placeholders = [...new Set(text.match(/%\{\w+\}/g))].sort()
      return [key, placeholders.filter(placeholder => !(key.endsWith('.one') && placeholder === '%{count}'))]
    })
  )
}

test.each(LANGUAGES.filter(language => language !== 'en'))('%s has the keys and placeholders of English', language => {
  expect(mapPlaceholdersByKey(language)).toEqual(mapPlaceholdersByKey('en'))
})

test.each(LANGUAGES)('%s has no empty text', language => {
  expect(listTexts(TRANSLATIONS[language]).filter(([, text]) => text.trim() === '')).toEqual([])
})

test('French punctuation cannot wrap away from its word', () => {
  expect(listTexts(TRANSLATIONS.fr).filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([])
})

test('a placeholder inside a value stays text', () => {
  const t = createTranslator('en', 'en-GB')
  expect(t('common.range', {from: '%{to} $&', to: 'b'})).toBe('%{to} $& – b')
})

test("a number takes the locale's format", () => {
  expect(createTranslator('de', 'de-DE')('common.numberRange', {from: 500, to: 100_000})).toBe('500–100.000')
})
