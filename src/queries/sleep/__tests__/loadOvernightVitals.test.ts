import {createLoaderContext} from '@test/createLoaderApp'
import {createNight, createSample, listTrailingDays, parseTime, TODAY} from '@test/healthRecords'

import {loadOvernightVital, loadOvernightVitals} from '../loadOvernightVitals'

function createContext(samples, behavior) {
  return createLoaderContext({
    data: {samples, sleepIntervals: listTrailingDays(31).map(day => createNight(day))},
    behavior
  })
}

const loadVital = async (type, samples) => loadOvernightVital(await createContext(samples), type, TODAY)
const createNightlyHrv = (days, value, sourceId) =>
  days.map((day, index) => createSample('hrv', value + (index % 2), `${day} 03:00`, sourceId))

it('averages only the samples inside the main sleep', async () => {
  const samples = [
    createSample('hrv', 20, '2027-01-09 22:00'),
    createSample('hrv', 60, '2027-01-09 23:30'),
    createSample('hrv', 70, `${TODAY} 05:00`),
    createSample('hrv', 20, `${TODAY} 09:00`)
  ]
  expect((await loadVital('hrv', samples)).value).toBe(65)
})

it('counts a temperature sample that spans the night and ends after it', async () => {
  const sample = {...createSample('skinTempDelta', 0.4, `${TODAY} 06:20`), start: parseTime('2027-01-09 22:45')}
  expect((await loadVital('skinTempDelta', [sample])).value).toBe(0.4)
})

it('leaves out the heart rate of the hour after waking', async () => {
  const samples = [createSample('heartRate', 50, `${TODAY} 05:30`), createSample('heartRate', 140, `${TODAY} 06:30`)]
  expect((await loadVital('heartRate', samples)).value).toBe(50)
})

it.each([
  [7, 'above'],
  [6, undefined]
])('places a high value after %i earlier nights as %s', async (nightCount, position) => {
  const samples = [
    ...createNightlyHrv(listTrailingDays(nightCount, '2027-01-09'), 50),
    ...createNightlyHrv([TODAY], 80)
  ]
  expect((await loadVital('hrv', samples)).position).toBe(position)
})

describe('after a device swap in the middle of the baseline', () => {
  function createSamples(newNightCount) {
    const days = listTrailingDays(31)
    return [
      ...createNightlyHrv(days.slice(0, -newNightCount), 40, 'oldWatch'),
      ...createNightlyHrv(days.slice(-newNightCount), 90, 'ring')
    ]
  }

  it('does not compare the new device with the old one', async () => {
    expect(await loadVital('hrv', createSamples(3))).toMatchObject({
      value: 90,
      baselineNightCount: 2,
      position: undefined
    })
  })

  it('builds the range from the new device alone', async () => {
    expect((await loadVital('hrv', createSamples(9))).typicalRange.low).toBeGreaterThan(88)
  })
})

it('lists only the vitals that are recorded and readable', async () => {
  const samples = ['hrv', 'spo2'].map(type => createSample(type, 95, `${TODAY} 03:00`))
  const vitals = await loadOvernightVitals(await createContext(samples, {deniedReadTypes: ['hrv']}), TODAY)
  expect(vitals.map(({type}) => type)).toEqual(['spo2'])
})
