import type {RouteResult} from '@data/models/workout'

import {toRouteResult} from '../common/workouts'
import type {HealthConnectClient} from './HealthConnectClient'
import type {HealthConnectLibrary} from './HealthConnectLibrary'
import {getRouteType} from './toWorkout'
import {readSession} from './workouts'

type RouteLocation = Awaited<ReturnType<HealthConnectLibrary['requestExerciseRoute']>>[number]

/** The library declares `altitude` as `{value, unit}` but sends `{inMeters, …}`, with 0 for a missing altitude. */
function getAltitude({altitude}: RouteLocation): number | undefined {
  const metres = altitude && 'inMeters' in altitude ? Number(altitude.inMeters) : 0
  return metres === 0 ? undefined : metres
}

function parseRoute(locations: RouteLocation[]): RouteResult {
  return toRouteResult(
    locations.map(location => ({
      lat: location.latitude,
      lon: location.longitude,
      altM: getAltitude(location),
      t: Date.parse(location.time)
    }))
  )
}

export async function getRoute(client: HealthConnectClient, workoutId: string): Promise<RouteResult> {
  const session = await readSession(client, workoutId)
  if (session && getRouteType(session) === 'CONSENT_REQUIRED') return {status: 'consentRequired'}
  return parseRoute(session?.exerciseRoute?.route ?? [])
}

/** The library crashes when its dialog cannot open, so the dialog is shown only for a route that needs consent. */
export async function requestRoute(client: HealthConnectClient, workoutId: string): Promise<RouteResult> {
  const route = await getRoute(client, workoutId)
  if (route.status !== 'consentRequired') return route
  return client.showDialog('requestExerciseRoute', library =>
    library.requestExerciseRoute(workoutId).then(parseRoute, (error: unknown) => {
      if (/route denied/i.test(String(error))) return route
      throw error
    })
  )
}
