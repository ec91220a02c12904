import {createNumberFormat} from '../format/numberFormat'
import {joinQuantity} from '../format/quantity'
import {resolveLocaleSettings} from '../localeSettings'
import {createLocalization} from '../localization'

function createFormat(overrides = {}) {
  const settings = {language: 'en', locale: 'en-GB', units: 'metric', uses24HourClock: null, firstWeekday: 1}
  return createLocalization({...settings, ...overrides}).format
}

const imperial = createFormat({units: 'imperial'})

test.each([
  [456, '7 h 36 min'],
  [479.6, '8 h'],
  [42, '42 min']
])('%d minutes read %s', (minutes, expected) => {
  expect(joinQuantity(createFormat().duration(minutes))).toBe(expected)
})

test.each([
  [2838, '47:18'],
  [4930, '1:22:10'],
  [299.6, '5:00']
])('%d seconds read %s', (seconds, expected) => {
  expect(createFormat().stopwatch(seconds)).toBe(expected)
})

test('a range whose bounds round to the same number reads as that number', () => {
  expect(createFormat().metricRange('spo2', {low: 96.8, high: 97.3})).toBe('97')
})

test('a range of sleep carries its unit', () => {
  expect(createFormat().metricRange('sleep', {low: 416, high: 465})).toBe('6:56–7:45 h')
})

test('a value that rounds to zero has no sign', () => {
  expect(createFormat().signedNumber(-0.04, 1)).toBe('0.0')
})

test('a temperature difference converts without the offset of 32', () => {
  expect(joinQuantity(imperial.metric('skinTempDelta', -0.5))).toBe('−0.9 °F')
})

test('a height that rounds up to a whole foot carries over', () => {
  expect(joinQuantity(imperial.height(1.825))).toBe('6 ft 0 in')
})

test.each([
  ['running', '8:03 /mi'],
  ['cycling', '7.5 mph'],
  ['swimming', '0:27 /100 yd']
])('the speed of %s reads %s', (activityType, expected) => {
  expect(joinQuantity(imperial.speed(10 / 3, activityType))).toBe(expected)
})

test('German numbers have a decimal comma', () => {
  expect(joinQuantity(createFormat({language: 'de', locale: 'de-DE'}).metric('weight', 72.5))).toBe('72,5 kg')
})

test.each([
  [null, /^12:05\sAM$/],
  [true, /^00:05$/]
])('a 24-hour setting of %s applies over the US locale', (uses24HourClock, expected) => {
  expect(createFormat({locale: 'en-US', uses24HourClock}).timeOfDay(5)).toMatch(expected)
})

test('times follow a change of time zone', () => {
  const format = createFormat()
  setTimeZone('Asia/Tokyo')
  expect(format.time(Date.parse('2027-01-10T06:12:00Z'))).toBe('15:12')
})

describe('system choices', () => {
  const system = {language: 'system', units: 'system'}
  const calendar = {uses24hourClock: null, firstWeekday: 1}

  test('the first supported device language applies', () => {
    const locales = [{languageCode: 'nl', regionCode: 'BE'}, {languageCode: 'fr'}]
    expect(resolveLocaleSettings(system, locales, calendar)).toMatchObject({language: 'fr', locale: 'fr-BE'})
  })

  test.each([
    ['US', 'imperial'],
    ['GB', 'metric']
  ])('the region %s defaults to %s units', (regionCode, expected) => {
    expect(resolveLocaleSettings(system, [{languageCode: 'en', regionCode}], calendar).units).toBe(expected)
  })
})

it('rounds an exact half up despite floating-point error', () => {
  const {percent, number} = createNumberFormat('en-GB')
  expect([percent(0.145), number(1.005, 2)]).toEqual(['15%', '1.01'])
})
