import {createHealthConnectDouble} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {createHealthKitDouble} from '@test/healthLibraries/healthKit/createHealthKitDouble'

import {FakeHealthStore} from '../../../../dev/health/FakeHealthStore'

export const WATCH = 'com.ouraring.oura'
export const PHONE = 'com.google.android.apps.fitness'
export const SOURCES = [
  {id: WATCH, name: 'Oura'},
  {id: PHONE, name: 'Google Fit'}
]

/** A local time such as `01-09 08:00` in 2027, or one with its year. Midnight when the time of day is left out. */
export function parseTime(text: string) {
  const [date, time = '00:00'] = text.split(' ')
  return new Date(`${date.length === 5 ? `2027-${date}` : date}T${time}`).getTime()
}

export const clock = {now: () => parseTime('01-10 18:00')}
export const getWeek = () => [parseTime('01-04'), parseTime('01-11')] as const

export function createSample(type, value, start, end = start, sourceId = WATCH) {
  return {type, value, start: parseTime(start), end: parseTime(end), sourceId}
}

export function createWorkout(fields = {}) {
  const times = {start: parseTime('01-09 08:00'), end: parseTime('01-09 09:00')}
  return {id: 'run', activityType: 'running', ...times, sourceId: WATCH, ...fields}
}

export function createPoint(time, value) {
  return {start: parseTime(time), end: parseTime(time), value}
}

export const createHealthKit = (data = {}) => createHealthKitDouble({clock, data: {sources: SOURCES, ...data}})
export const createHealthConnect = (data = {}) => createHealthConnectDouble({clock, data: {sources: SOURCES, ...data}})

const createFake =
  platform =>
  (data = {}) =>
    new FakeHealthStore({clock, data: {sources: SOURCES, ...data}, behavior: {platform}})

/** Every implementation of `HealthStore`, as a name and a function from health data to the store. */
export const STORES = [
  ['the fake of HealthKit', createFake('healthKit')],
  ['the fake of Health Connect', createFake('healthConnect')],
  ['the HealthKit adapter', data => createHealthKit(data).store],
  ['the Health Connect adapter', data => createHealthConnect(data).store]
] as const
