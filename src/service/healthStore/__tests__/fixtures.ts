import {createHealthConnectDouble} from '@test/healthLibraries/healthConnect/createHealthConnectDouble'
import {createHealthKitDouble} from '@test/healthLibraries/healthKit/createHealthKitDouble'
import {createSample, parseTime} from '@test/healthRecords'
import {createWorkoutRecord} from '@test/workoutRecords'

import {FakeHealthStore} from '../../../../dev/health/FakeHealthStore'

export const WATCH = 'com.ouraring.oura'
export const PHONE = 'com.google.android.apps.fitness'
export const SOURCES = [
  {id: WATCH, name: 'Oura'},
  {id: PHONE, name: 'Google Fit'}
]

export const clock = {now: () => parseTime('01-10 18:00')}
export const getWeek = () => [parseTime('01-04'), parseTime('01-11')] as const

/** The adapters take a source's id for a package name, so these two default to `WATCH`. */
export function createStoreSample(type, value, start, end = start, sourceId = WATCH) {
  return {...createSample(type, value, start, sourceId), end: parseTime(end)}
}

export function createStoreWorkout(fields = {}) {
  return createWorkoutRecord({start: '01-09 08:00', end: parseTime('01-09 09:00'), sourceId: WATCH, ...fields})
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
