import {DEFAULT_CONFIG} from '@data/models/config'

import {FakeStorage} from '../../../dev/fakes/FakeStorage'
import {updateConfig} from '../configSlice'
import {loadStore} from '../loadStore'
import version1Items from './fixtures/version1.json'
import version1State from './fixtures/version1State.json'

beforeEach(() => jest.useFakeTimers())

async function loadState(storage) {
  return (await loadStore({storage})).getState()
}

test('storage of version 1 opens whole', async () => {
  expect(await loadState(new FakeStorage(version1Items))).toMatchObject(version1State)
})

test.each(['{"truncated', '[]', 'null', '{"days":"7"}'])('the score cache %s costs no setting', async corruptValue => {
  const state = await loadState(new FakeStorage({...version1Items, 'persist:scores': corruptValue}))
  expect(state.config).toMatchObject(version1State.config)
})

test('one invalid setting takes its default and the others survive', async () => {
  const config = JSON.stringify({...JSON.parse(version1Items['persist:config']), starMetric: '"unknown"'})
  const state = await loadState(new FakeStorage({'persist:config': config}))
  expect(state.config).toMatchObject({...version1State.config, starMetric: DEFAULT_CONFIG.starMetric})
})

test('a failed read overwrites nothing', async () => {
  const storage = new FakeStorage(version1Items)
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('The database is locked.'))
  await expect(loadStore({storage})).rejects.toThrow('The database is locked.')
  await jest.advanceTimersByTimeAsync(10_000)
  expect(Object.fromEntries(storage.items)).toEqual(version1Items)
})

test('a cleared setting stays cleared after a restart', async () => {
  const storage = new FakeStorage(version1Items)
  const store = await loadStore({storage})
  store.dispatch(updateConfig({maxHR: undefined}))
  await store.save()
  expect((await loadState(storage)).config.maxHR).toBeUndefined()
})

describe('while writes fail', () => {
  async function changeSettingOnFullDisk() {
    const storage = new FakeStorage()
    const store = await loadStore({storage})
    const onFailure = jest.fn()
    store.subscribeToSaveFailures(onFailure)
    storage.writeError = new Error('The disk is full.')
    store.dispatch(updateConfig({starMetric: 'hrv'}))
    await jest.advanceTimersByTimeAsync(10_000)
    return {storage, store, onFailure}
  }

  test('save resolves to false', async () => {
    const {store} = await changeSettingOnFullDisk()
    expect(await store.save()).toBe(false)
  })

  test('the failure is reported once', async () => {
    const {onFailure} = await changeSettingOnFullDisk()
    expect(onFailure).toHaveBeenCalledTimes(1)
  })

  test('the setting is written once storage recovers', async () => {
    const {storage} = await changeSettingOnFullDisk()
    storage.writeError = null
    await jest.advanceTimersByTimeAsync(10_000)
    expect((await loadState(storage)).config.starMetric).toBe('hrv')
  })
})
