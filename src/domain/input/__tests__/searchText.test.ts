import {normalizeSearchText, parseSearchTerms} from '../searchText'

test.each([
  ['case', 'Tempo RUN', 'tempo run'],
  ['accents', 'Natación à l’été', "natacion a l'ete"],
  ['decomposed accents', 'Cafe\u0301', 'Café'],
  ['sharp s', 'Straße', 'strasse'],
  ['ligatures', 'cœur', 'coeur'],
  ['full-width letters and digits', 'ＨＩＩＴ　１０ｋｍ', 'hiit 10km'],
  ['half-width katakana', 'ﾗﾝﾆﾝｸﾞ', 'ランニング'],
  ['hiragana for katakana', 'らんにんぐ', 'ランニング']
])('normalizeSearchText ignores %s', (_variant, first, second) => {
  expect(normalizeSearchText(first)).toBe(normalizeSearchText(second))
})

test('normalizeSearchText keeps kana with different voicing marks distinct', () => {
  expect(normalizeSearchText('パン')).not.toBe(normalizeSearchText('バン'))
})

test('parseSearchTerms splits at any white space', () => {
  expect(parseSearchTerms(' hill　repeats\n')).toEqual(['HILL', 'REPEATS'])
})
