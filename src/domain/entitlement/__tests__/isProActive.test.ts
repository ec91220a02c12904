import {DAY_MS} from '@data/models/time'

import {isProActive} from '../isProActive'

const expiresAt = Date.parse('2027-01-01T12:00:00Z')
const yearly = {pro: true, plan: 'yearly', expiresAt}

test('the cache holds at exactly 7 days past expiry while the service is unreachable', () => {
  expect(isProActive(yearly, false, expiresAt + 7 * DAY_MS)).toBe(true)
})

test('the cache lapses 1 ms after the 7 days', () => {
  expect(isProActive(yearly, false, expiresAt + 7 * DAY_MS + 1)).toBe(false)
})

test('there is no grace period while the service is reachable', () => {
  expect(isProActive(yearly, true, expiresAt + 1)).toBe(false)
})

test('a plan without an expiry never lapses', () => {
  expect(isProActive({pro: true, plan: 'lifetime'}, false, expiresAt + 9999 * DAY_MS)).toBe(true)
})
