import {Linking} from 'react-native'
import {act} from '@testing-library/react-native'

import {METRIC_TYPES, WRITABLE_TYPES} from '@data/models/metric'
import {STACK_ROUTES, TAB_ROUTES} from '@navigation/routes'

import {advanceTime} from './renderApp'

/** Of the generated history: a run with a route, a ride with a duplicate, and a workout without distance. */
export const WORKOUT_IDS = ['run-2027-01-10', 'ride-2027-01-09', 'strength-2027-01-06']

const WRITABLE_TYPE_ROUTES = ['LogMeasurement', 'MeasurementEntries']

function expandPath({name, path}) {
  const types = WRITABLE_TYPE_ROUTES.includes(name) ? WRITABLE_TYPES : METRIC_TYPES
  if (path.includes(':type')) return types.map(type => `/${path.replace(':type', type)}`)
  if (path.includes(':workoutId')) return WORKOUT_IDS.map(id => `/${path.replace(':workoutId', id)}`)
  return [`/${path}`]
}

/** For each screen that has a deep link, its paths with every value of their parameter. */
export const PATHS_BY_SCREEN = Object.fromEntries(
  [...TAB_ROUTES, ...STACK_ROUTES].filter(({path}) => path !== undefined).map(route => [route.name, expandPath(route)])
)

/** Opens a deep link in the running app. */
export async function openPath(path: string, durationMs?: number) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall
  act(() => listener({url: `tidemark:/${path}`}))
  await advanceTime(durationMs)
}
