import fc from 'fast-check'

import {toTemperatureDeltas} from '../temperatureDeltas'

function createTemperature(dayIndex: number, value: number, sourceId = 'watch') {
  const end = new Date(2026, 9, 1 + dayIndex, 7).getTime()
  return {id: `${dayIndex}`, type: 'skinTempDelta', value, start: end - 8 * 3_600_000, end, sourceId, sourceName: ''}
}

const createTemperatures = (values: number[]) => values.map((value, index) => createTemperature(index, value))
const getDeltas = nights => toTemperatureDeltas(nights).map(sample => sample.value)

it('subtracts the median of the previous nights, from five nights on', () => {
  expect(getDeltas(createTemperatures([35, 35.25, 39, 35.5, 34, 36]))).toEqual([0.75])
})

it('keeps the 30th night before in the baseline, and not the 31st', () => {
  const baseline = createTemperatures([35, 35, 35, 35, 35])
  expect(getDeltas([...baseline, createTemperature(30, 36)])).toEqual([1])
  expect(getDeltas([...baseline, createTemperature(31, 36)])).toEqual([])
})

it('counts several samples of one night as one night', () => {
  expect(
    getDeltas([...createTemperatures([35, 35, 35, 35]), createTemperature(3, 35), createTemperature(4, 36)])
  ).toEqual([])
})

it('starts a new baseline for a new source', () => {
  expect(getDeltas([...createTemperatures([35, 35, 35, 35, 35]), createTemperature(5, 36, 'new watch')])).toEqual([])
})

it("does not depend on the sensor's offset", () => {
  const temperatures = fc.array(fc.double({min: 33, max: 38, noNaN: true}), {minLength: 6, maxLength: 40})
  fc.assert(
    fc.property(temperatures, values => {
      const expectedDeltas = getDeltas(createTemperatures(values)).map(delta => expect.closeTo(delta))
      expect(getDeltas(createTemperatures(values.map(value => value + 1.5)))).toEqual(expectedDeltas)
    })
  )
})
