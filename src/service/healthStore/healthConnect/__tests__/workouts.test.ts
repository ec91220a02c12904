import {toExerciseSession, toLocations} from '@test/healthLibraries/healthConnect/nativeRecords'
import {parseTime} from '@test/healthRecords'

import {createHealthConnect, createPoint, createStoreSample, createStoreWorkout, PHONE} from '../../__tests__/fixtures'
import {toActivityType} from '../activityTypes'
import {toWorkout} from '../toWorkout'

const ROUTE = [{lat: 52.5, lon: 13.4, altM: 41, t: parseTime('01-09 08:00')}]

it.each([
  [81, 'strength'],
  [54, 'rowing'],
  [0, 'other'],
  [9999, 'other']
])('maps exercise type %i to %s', (code, expectedType) => {
  expect(toActivityType(code)).toBe(expectedType)
})

it('joins the title and the notes', () => {
  const session = {...toExerciseSession(createStoreWorkout({notes: 'Windy'})), title: 'Long run'}
  expect(toWorkout(session).notes).toBe('Long run\nWindy')
})

it('reads a route whose type is the string DATA without a dialog', async () => {
  const {store, library, usage} = createHealthConnect()
  const session = {...toExerciseSession(createStoreWorkout()), exerciseRoute: {type: 'DATA', route: toLocations(ROUTE)}}
  jest.spyOn(library, 'readRecord').mockResolvedValue(session)
  expect(await store.requestRoute('run')).toEqual({status: 'available', points: ROUTE})
  expect(usage.calls).not.toContain('requestExerciseRoute')
})

it('still needs consent after the user declines', async () => {
  const {store, state} = createHealthConnect({workouts: [createStoreWorkout({route: ROUTE})]})
  state.grantsRouteConsent = false
  expect(await store.requestRoute('run')).toEqual({status: 'consentRequired'})
})

it('returns a workout without the metrics that are denied', async () => {
  const {store, state} = createHealthConnect({workouts: [createStoreWorkout({distanceM: 9000, energyKcal: 600})]})
  state.deniedReadTypes = ['Distance', 'HeartRate']
  expect(await store.getWorkout('run')).toMatchObject({distanceM: undefined, energyKcal: 600})
  expect(await store.getWorkoutSeries('run', 'heartRate')).toEqual([])
})

it("falls back to another app's heart rate", async () => {
  const samples = [createStoreSample('heartRate', 150, '01-09 08:10', undefined, PHONE)]
  const {store} = createHealthConnect({samples, workouts: [createStoreWorkout()]})
  expect(await store.getWorkoutSeries('run', 'heartRate')).toEqual([createPoint('01-09 08:10', 150)])
})

it("does not use another app's distance", async () => {
  const copy = createStoreWorkout({id: 'copy', sourceId: PHONE, series: {distance: [createPoint('01-09 08:10', 50)]}})
  const {store} = createHealthConnect({workouts: [createStoreWorkout(), copy]})
  expect(await store.getWorkoutSeries('run', 'distance')).toEqual([])
})
