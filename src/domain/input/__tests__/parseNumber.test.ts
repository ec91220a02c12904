import fc from 'fast-check'

import {parseDecimal, parseInteger} from '../parseNumber'

const toFullWidth = text => text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0))

describe('parseDecimal', () => {
  test.each([
    ['72.5', 72.5],
    ['72,5', 72.5],
    [' 72,5\u00a0', 72.5],
    ['７２．５', 72.5],
    ['72,', 72],
    [',5', 0.5],
    ['072', 72],
    ['-5', -5],
    ['72,500', 72.5]
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected)
  })

  test.each(['', ' ', '.', '-', 'abc', '72.5.1', '1,072.5', '7 2', '1e2', '0x48', 'Infinity', '72kg'])(
    'rejects %j',
    text => {
      expect(parseDecimal(text)).toBeNull()
    }
  )

  test('the separator, digit width and padding never change the value', () => {
    const padding = fc.constantFrom('', ' ', '\u3000', '\u00a0', '\n')
    fc.assert(
      fc.property(
        fc.nat(99_999),
        fc.constantFrom('.', ','),
        fc.boolean(),
        padding,
        (hundredths, separator, isFullWidth, space) => {
          const text = (hundredths / 100).toFixed(2).replace('.', separator)
          expect(parseDecimal(space + (isFullWidth ? toFullWidth(text) : text) + space)).toBe(hundredths / 100)
        }
      )
    )
  })

  test('arbitrary text never gives NaN', () => {
    fc.assert(
      fc.property(fc.string({unit: fc.constantFrom(...'0123456789.,+- e')}), text => {
        expect(parseDecimal(text)).not.toBeNaN()
      })
    )
  })
})

describe('parseInteger', () => {
  test.each(['8000', '8,000', '8.000', '8 000', '8\u202f000', '８０００'])('reads %j as 8000', text => {
    expect(parseInteger(text)).toBe(8000)
  })

  test.each(['', '18,5', '180.25', '80,00', 'abc'])('rejects %j', text => {
    expect(parseInteger(text)).toBeNull()
  })
})
