import fc from 'fast-check'

import {DEFAULT_CONFIG} from '@data/models/config'
import {METRIC_TYPES} from '@data/models/metric'

import {parseConfigFile, serializeConfig} from '../configFile'

const CONFIG = {
  ...DEFAULT_CONFIG,
  cardOrder: [...METRIC_TYPES].reverse(),
  hiddenCards: ['bmi'],
  starMetric: 'hrv',
  language: 'ja',
  sourcePriority: {steps: ['com.example.watch', 'com.example.phone']},
  maxHR: 185
}
const TEXT = serializeConfig(CONFIG)

const parseWithChanges = changes => parseConfigFile(JSON.stringify({...JSON.parse(TEXT), ...changes}))

test.each([
  ['as exported', TEXT],
  ['with a byte order mark', `\uFEFF${TEXT}`],
  ['with CRLF', TEXT.replaceAll('\n', '\r\n')],
  ['indented with tabs', JSON.stringify(JSON.parse(TEXT), null, '\t')],
  ['with reversed keys', JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(TEXT)).reverse()))]
])('a file %s gives the exported configuration', (_, text) => {
  expect(parseConfigFile(text)).toEqual({config: CONFIG})
})

test('any card order keeps its cards first and gains each missing card once', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...METRIC_TYPES)), cardOrder => {
      const {config} = parseWithChanges({cardOrder})
      const distinctCards = [...new Set(cardOrder)]
      expect(config.cardOrder.slice(0, distinctCards.length)).toEqual(distinctCards)
      expect([...config.cardOrder].sort()).toEqual([...METRIC_TYPES].sort())
    })
  )
})

test('optional fields take their defaults', () => {
  const {config} = parseWithChanges({appearance: undefined, disabledSources: undefined, ringGoals: undefined})
  expect(config).toEqual(CONFIG)
})

test.each([
  ['Shopping list', 'notJson'],
  ['', 'notJson'],
  [TEXT.slice(0, 100), 'notJson'],
  ['null', 'notConfig'],
  ['[1]', 'notConfig'],
  ['{"name": "other"}', 'notConfig']
])('rejects %j as %s', (text, cause) => {
  expect(parseConfigFile(text)).toEqual({error: {cause}})
})

test.each([
  [{version: 2, newField: true}, 'wrongVersion', '2'],
  [{version: '1'}, 'invalidValue', 'version'],
  [{cardOrder: ['steps', 'mood']}, 'unknownMetric', 'mood'],
  [{starMetric: 'mood'}, 'unknownMetric', 'mood'],
  [{sourcePriority: {mood: []}}, 'unknownMetric', 'mood'],
  [{starMetric: 'x'.repeat(500)}, 'unknownMetric', `${'x'.repeat(40)}…`],
  [{units: undefined, unit: 'metric'}, 'unknownField', 'unit'],
  [{birthYear: 1990}, 'unknownField', 'birthYear'],
  [{units: undefined}, 'missingField', 'units'],
  [{units: 'nautical'}, 'invalidValue', 'units'],
  [{maxHR: 900}, 'invalidValue', 'maxHR'],
  [{ringGoals: {...CONFIG.ringGoals, steps: '8000'}}, 'invalidValue', 'ringGoals.steps']
])('rejects case %# and names the cause', (changes, cause, subject) => {
  expect(parseWithChanges(changes)).toEqual({error: {cause, subject}})
})
