import {parseDataset} from '../dataset'
import {isLaunchParameter, parseLaunchOptions} from '../launchOptions'

const RANGE = {start: '2027-01-10T08:00:00Z', end: '2027-01-10T08:30:00Z'}
const EMPTY_DATASET = {currentTime: '2027-01-10T17:00:00Z', sources: [], samples: [], sleepIntervals: [], workouts: []}

describe('launch parameters', () => {
  it('reads a time whose plus sign a query string turned into a space', () => {
    expect(parseLaunchOptions({time: '2027-01-10T18:00:00 01:00'}).time).toBe(Date.parse('2027-01-10T17:00:00Z'))
  })

  it('leaves a numeric time to the route', () => {
    expect(isLaunchParameter('time', '1799600400000')).toBe(false)
  })

  it('names an invalid parameter', () => {
    expect(() => parseLaunchOptions({units: 'nautical'})).toThrow('Invalid parameter "units"')
  })
})

describe('parseDataset', () => {
  it('gives a workout the distance samples of its own source', () => {
    const {data} = parseDataset({
      ...EMPTY_DATASET,
      samples: [
        {type: 'distance', value: 5000, ...RANGE, sourceId: 'watch'},
        {type: 'distance', value: 4000, ...RANGE, sourceId: 'phone'}
      ],
      workouts: [{id: 'run', activityType: 'running', ...RANGE, sourceId: 'watch'}]
    })

    expect(data.workouts[0].series.distance.map(point => point.value)).toEqual([5000])
  })

  it('names an invalid field', () => {
    const samples = [{type: 'steps', value: 1, ...RANGE, end: 'yesterday', sourceId: 'watch'}]

    expect(() => parseDataset({...EMPTY_DATASET, samples})).toThrow('Invalid dataset field "samples.0.end"')
  })
})
