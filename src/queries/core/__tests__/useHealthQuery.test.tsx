import {onlineManager, QueryClientProvider} from '@tanstack/react-query'
import {act, renderHook} from '@testing-library/react-native'
import {Provider} from 'react-redux'

import {HOUR_MS, MINUTE_MS} from '@data/models/time'
import {useDailyValues} from '@queries/metrics/useDailyValues'
import {ServicesContext} from '@service/services'
import {updateConfig} from '@store/configSlice'
import {loadStore} from '@store/loadStore'
import {createSample, parseTime, TODAY} from '@test/healthRecords'
import {advanceTime} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'
import {createQueryClient} from '../createQueryClient'
import {useAutomaticRefresh} from '../useAutomaticRefresh'
import {useRefreshHealthData} from '../useRefreshHealthData'
import {useToday} from '../useToday'

/** Renders the steps of a day, by default today, and records the day and total of every render. */
async function renderSteps(options = {}) {
  jest.useFakeTimers()
  const samples = [createSample('steps', 100, `${TODAY} 00:30`), createSample('steps', 40, `${TODAY} 12:00`, 'phone')]
  const services = createFakeServices({data: {samples}, ...options})
  const store = await loadStore(services)
  const queryClient = createQueryClient()
  const renders = []

  function useSteps(requestedDay) {
    useAutomaticRefresh()
    const today = useToday()
    const day = requestedDay ?? today
    const {data, error} = useDailyValues('steps', {firstDay: day, lastDay: day})
    renders.push({day, total: data?.[0]?.value})
    return {...renders.at(-1), errorCode: error?.code, refreshData: useRefreshHealthData()}
  }

  const {result, rerender} = renderHook(useSteps, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <Provider store={store}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </Provider>
      </ServicesContext>
    )
  })
  await advanceTime()

  async function refreshData() {
    act(() => void result.current.refreshData())
    await advanceTime()
  }

  const addSteps = () => services.healthStore.addData({samples: [createSample('steps', 5, `${TODAY} 15:00`)]})
  return {...services, store, result, rerender, renders, refreshData, addSteps}
}

afterEach(() => onlineManager.setOnline(true))

it('loads without a network', async () => {
  onlineManager.setOnline(false)
  expect((await renderSteps()).result.current.total).toBe(140)
})

it('reads the store again on a refresh', async () => {
  const {result, refreshData, addSteps} = await renderSteps()
  addSteps()
  await refreshData()
  expect(result.current.total).toBe(145)
})

it.each([
  ['is pending', {delayMs: 20_000}],
  ['has failed', {readError: 'failed'}]
])('keeps the last value when a refresh %s', async (_, behavior) => {
  const {result, refreshData, addSteps, healthStore} = await renderSteps()
  addSteps()
  healthStore.configure(behavior)
  await refreshData()
  expect(result.current.total).toBe(140)
})

it('hides the last value when access is revoked', async () => {
  const {result, refreshData, healthStore} = await renderSteps()
  healthStore.configure({deniedReadTypes: ['steps']})
  await refreshData()
  expect(result.current).toMatchObject({total: undefined, errorCode: 'notGranted'})
})

it('retries while the store is locked for a moment', async () => {
  const {result, healthStore} = await renderSteps({behavior: {readError: 'locked'}})
  healthStore.configure({readError: null})
  await advanceTime(5000)
  expect(result.current.total).toBe(140)
})

it('ignores an answer from before a refresh that arrives after it', async () => {
  const {healthStore, clock} = createFakeServices({data: {samples: [createSample('steps', 140, `${TODAY} 12:00`)]}})
  let resolveFirstRead
  jest.spyOn(healthStore, 'queryStatistics').mockReturnValueOnce(new Promise(resolve => (resolveFirstRead = resolve)))
  const {result, refreshData} = await renderSteps({healthStore, clock})
  await refreshData()
  resolveFirstRead([{start: parseTime(`${TODAY} 00:00`), end: parseTime('2027-01-11 00:00'), value: 1}])
  await advanceTime()
  expect(result.current.total).toBe(140)
})

it('recalculates after a change of sources, without a loading state', async () => {
  const {store, renders} = await renderSteps()
  renders.length = 0
  act(() => void store.dispatch(updateConfig({disabledSources: {steps: ['phone']}})))
  await advanceTime()
  expect([...new Set(renders.map(({total}) => total))]).toEqual([140, 100])
})

it('never shows a value under another requested day', async () => {
  const {rerender, renders} = await renderSteps()
  renders.length = 0
  rerender('2027-01-09')
  await advanceTime()
  expect(new Set(renders.map(({total}) => total))).toEqual(new Set([undefined]))
})

it('starts a new day at midnight without the value of the last', async () => {
  const {clock, renders} = await renderSteps({now: parseTime(`${TODAY} 23:59:55`)})
  clock.advance(5000)
  await advanceTime(5000)
  const newDayTotals = renders.filter(({day}) => day === '2027-01-11').map(({total}) => total)
  expect(new Set(newDayTotals)).toEqual(new Set([undefined]))
})

it('regroups the days after a time zone change', async () => {
  const {result} = await renderSteps()
  setTimeZone('Europe/London')
  await advanceTime(MINUTE_MS)
  await advanceTime()
  expect(result.current).toMatchObject({day: TODAY, total: 40})
})

it('does not read the store while nothing changes', async () => {
  const {healthStore, clock} = await renderSteps()
  const queryStatistics = jest.spyOn(healthStore, 'queryStatistics')
  clock.advance(HOUR_MS)
  await advanceTime(HOUR_MS)
  expect(queryStatistics).not.toHaveBeenCalled()
})
