import {calculateComposition} from '../composition'

test('body fat divides the same day’s weight into fat mass and lean mass', () => {
  const day = '2026-06-01'
  expect(calculateComposition([{day, value: 80}], [{day, value: 25}])).toEqual([{day, fatMassKg: 20, leanMassKg: 60}])
})

test('values of different days are not combined', () => {
  expect(calculateComposition([{day: '2026-06-01', value: 80}], [{day: '2026-06-02', value: 25}])).toEqual([])
})
