import fc from 'fast-check'

import {
  convertMeasurementInput,
  createMeasurementInput,
  parseMeasurementInput,
  stepMeasurementInput
} from '../measurementInput'
import {getLimitsInUnit, MEASUREMENT_LIMITS, toCanonicalValue, toUnitAmount} from '../measurementUnits'

const TYPE_UNIT_PAIRS = [
  ['weight', 'kg'],
  ['weight', 'lb'],
  ['bodyFat', 'percent'],
  ['height', 'cm'],
  ['height', 'feetAndInches']
]

const createInput = (unit, text, inchesText = '') => ({unit, text, inchesText})

describe('parseMeasurementInput', () => {
  test.each([
    ['weight', createInput('kg', '72,5'), 72.5],
    ['weight', createInput('lb', '160'), 72.5747792],
    ['bodyFat', createInput('percent', ' 18.2 '), 18.2],
    ['height', createInput('cm', '178'), 1.78],
    ['height', createInput('feetAndInches', '5', '10'), 1.778],
    ['height', createInput('feetAndInches', '6', ''), 1.8288],
    ['height', createInput('feetAndInches', '', '70'), 1.778]
  ])('converts %s input %j to canonical units', (type, input, expected) => {
    expect(parseMeasurementInput(type, input)).toEqual({value: expect.closeTo(expected, 7)})
  })

  test.each([
    ['weight', createInput('kg', '  '), 'empty'],
    ['weight', createInput('kg', '7a'), 'notANumber'],
    ['weight', createInput('kg', '19.99'), 'outOfRange'],
    ['weight', createInput('kg', '400.01'), 'outOfRange'],
    ['weight', createInput('kg', '-72'), 'outOfRange'],
    ['weight', createInput('lb', '44'), 'outOfRange'],
    ['bodyFat', createInput('percent', '0.18'), 'outOfRange'],
    ['height', createInput('cm', '1,78'), 'outOfRange'],
    ['height', createInput('feetAndInches', '5.10'), 'fractionalFeet'],
    ['height', createInput('feetAndInches', '5', '-2'), 'notANumber']
  ])('rejects %s input %j as %s', (type, input, expectedError) => {
    expect(parseMeasurementInput(type, input).error).toBe(expectedError)
  })
})

describe('limits', () => {
  test.each([
    ['weight', 'kg', {min: 20, max: 400}],
    ['weight', 'lb', {min: 44.1, max: 881.8}],
    ['bodyFat', 'percent', {min: 2, max: 70}],
    ['height', 'cm', {min: 50, max: 250}],
    ['height', 'feetAndInches', {min: 20, max: 98}]
  ])('of %s in %s are %j', (type, unit, expected) => {
    expect(getLimitsInUnit(type, unit)).toEqual(expected)
  })

  test.each(TYPE_UNIT_PAIRS)('of %s in %s are valid input', (type, unit) => {
    for (const amount of Object.values(getLimitsInUnit(type, unit))) {
      const input = createMeasurementInput(toCanonicalValue(amount, unit), unit, '.')
      expect(parseMeasurementInput(type, input).error).toBeUndefined()
    }
  })
})

describe.each(TYPE_UNIT_PAIRS)('round trips of %s in %s', (type, unit) => {
  const validValue = fc.double({...MEASUREMENT_LIMITS[type], noNaN: true})
  const separator = fc.constantFrom('.', ',')

  test('the displayed text is within half a tenth of the value', () => {
    fc.assert(
      fc.property(validValue, separator, (value, decimalSeparator) => {
        const parsedValue = parseMeasurementInput(type, createMeasurementInput(value, unit, decimalSeparator)).value
        expect(Math.abs(toUnitAmount(parsedValue - value, unit))).toBeLessThanOrEqual(0.05 + 1e-9)
      })
    )
  })

  test('a saved input is displayed again as it was entered', () => {
    fc.assert(
      fc.property(validValue, separator, (value, decimalSeparator) => {
        const input = createMeasurementInput(value, unit, decimalSeparator)
        expect(createMeasurementInput(parseMeasurementInput(type, input).value, unit, decimalSeparator)).toEqual(input)
      })
    )
  })
})

describe('convertMeasurementInput', () => {
  test.each([
    [createInput('kg', '72,5'), createInput('lb', '159,8')],
    [createInput('cm', '178'), createInput('feetAndInches', '5', '10,1')],
    [createInput('cm', '182,85'), createInput('feetAndInches', '6', '0')],
    [createInput('kg', '72,55'), createInput('kg', '72,55')],
    [createInput('kg', 'abc'), createInput('lb', 'abc')]
  ])('shows %j as %j', (input, expected) => {
    expect(convertMeasurementInput(input, expected.unit, ',')).toEqual(expected)
  })
})

describe('stepMeasurementInput', () => {
  test.each([
    ['weight', createInput('kg', '72.9'), 1, createInput('kg', '73.0')],
    ['weight', createInput('lb', '160'), -1, createInput('lb', '159.9')],
    ['weight', createInput('kg', '900'), 1, createInput('kg', '400.0')],
    ['weight', createInput('kg', ''), 1, createInput('kg', '70.0')],
    ['height', createInput('feetAndInches', '5', '11'), 1, createInput('feetAndInches', '6', '0')]
  ])('steps %s input %j by %d to %j', (type, input, direction, expected) => {
    expect(stepMeasurementInput(type, input, direction, '.')).toEqual(expected)
  })
})
