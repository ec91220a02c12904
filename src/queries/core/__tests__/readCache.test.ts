import {createReadCache, MAX_CACHED_ROWS, MAX_CONCURRENT_READS, READ_TIMEOUT_MS} from '../readCache'

const createStalledRead = () => jest.fn(() => new Promise(() => {}))

beforeEach(() => jest.useFakeTimers())

it('shares one read between equal keys', async () => {
  const readOnce = createReadCache()
  const read = jest.fn(async () => [1])
  await Promise.all([readOnce(['steps', 1], read), readOnce(['steps', 1], read)])
  await readOnce(['steps', 1], read)
  expect(read).toHaveBeenCalledTimes(1)
})

it('reads again after a failure', async () => {
  const readOnce = createReadCache()
  await expect(readOnce(['steps'], () => Promise.reject(new Error('failed')))).rejects.toThrow()
  expect(await readOnce(['steps'], async () => [1])).toEqual([1])
})

it('bounds the number of concurrent reads', async () => {
  const readOnce = createReadCache()
  const read = createStalledRead()
  for (let index = 0; index < 3 * MAX_CONCURRENT_READS; index++) readOnce([index], read)
  await jest.advanceTimersByTimeAsync(1)
  expect(read).toHaveBeenCalledTimes(MAX_CONCURRENT_READS)
})

it('fails a read that stalls', async () => {
  const onError = jest.fn()
  createReadCache()(['steps'], createStalledRead()).catch(onError)
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS)
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({code: 'failed'}))
})

it('drops the oldest result beyond the row limit', async () => {
  const readOnce = createReadCache()
  const read = jest.fn(async key => Array(MAX_CACHED_ROWS / 2).fill(key))
  for (const key of ['a', 'b', 'c', 'b', 'a']) await readOnce([key], () => read(key))
  expect(read.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a'])
})
