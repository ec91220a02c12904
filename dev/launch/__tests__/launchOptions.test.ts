import {isLaunchParameter, parseLaunchOptions} from '../launchOptions'

it('reads a time whose plus sign a query string turned into a space', () => {
  expect(parseLaunchOptions({time: '2027-01-10T18:00:00 01:00'}).time).toBe(Date.parse('2027-01-10T17:00:00Z'))
})

it('leaves a numeric time to the route', () => {
  expect(isLaunchParameter('time', '1799600400000')).toBe(false)
})

it('names an invalid parameter', () => {
  expect(() => parseLaunchOptions({units: 'nautical'})).toThrow('Invalid parameter "units"')
})
