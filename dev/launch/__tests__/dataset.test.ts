import {parseDataset} from '../dataset'

const RANGE = {start: '2027-01-10T08:00:00Z', end: '2027-01-10T08:30:00Z'}
const EMPTY_DATASET = {currentTime: '2027-01-10T17:00:00Z', sources: [], samples: [], sleepIntervals: [], workouts: []}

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
