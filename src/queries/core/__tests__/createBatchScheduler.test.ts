import {createBatchScheduler} from '../createBatchScheduler'

beforeEach(() => jest.useFakeTimers())

it('runs the pending callbacks in order, from one timer', () => {
  const schedule = createBatchScheduler()
  const calls = []
  schedule(() => calls.push('first'))
  schedule(() => calls.push('second'))
  expect(jest.getTimerCount()).toBe(1)

  jest.runOnlyPendingTimers()
  expect(calls).toEqual(['first', 'second'])
})

it('runs a callback that a batch schedules in the next batch', () => {
  const schedule = createBatchScheduler()
  const nestedCallback = jest.fn()
  schedule(() => schedule(nestedCallback))

  jest.runOnlyPendingTimers()
  expect(nestedCallback).not.toHaveBeenCalled()
  jest.runOnlyPendingTimers()
  expect(nestedCallback).toHaveBeenCalledTimes(1)
})
