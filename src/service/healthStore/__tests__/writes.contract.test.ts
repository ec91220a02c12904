import {parseTime} from '@test/healthRecords'

import {createStoreSample, getWeek, STORES} from './fixtures'

const createNewSample = (fields = {}) => ({
  clientId: 'entry-1',
  type: 'weight',
  value: 72.5,
  time: parseTime('01-10 08:00'),
  ...fields
})

describe.each(STORES)('writes to %s', (_, createStore) => {
  it.each([
    ['weight', 72.5],
    ['bodyFat', 18.5],
    ['height', 1.78]
  ])('reads back a saved %s with its client id', async (type, value) => {
    const store = createStore()
    await store.saveSample(createNewSample({type, value}))
    expect(await store.query(type, ...getWeek())).toMatchObject([
      {value: expect.closeTo(value), start: parseTime('01-10 08:00'), clientId: 'entry-1', sourceName: 'Tidemark'}
    ])
  })

  it('replaces the sample with the same client id, also within one millisecond', async () => {
    const store = createStore()
    await store.saveSample(createNewSample())
    await store.saveSample(createNewSample({value: 73}))
    expect(await store.query('weight', ...getWeek())).toMatchObject([{value: 73}])
  })

  it('deletes only the sample with the given id', async () => {
    const store = createStore({samples: [createStoreSample('weight', 70, '01-08')]})
    await store.saveSample(createNewSample({clientId: 'first', value: 71, time: parseTime('01-09')}))
    await store.saveSample(createNewSample({clientId: 'second', value: 72}))
    const [, firstEntry] = await store.query('weight', ...getWeek())
    await store.deleteSample('weight', firstEntry.id)
    expect(await store.query('weight', ...getWeek())).toMatchObject([{value: 70}, {value: 72}])
  })
})
