import {toWorkout} from '../../../dev/health/records'
import {QUANTITY_PREFIX, toBaseSample} from './nativeSamples'

const ACTIVITY_CODES = {running: 37, walking: 52, hiking: 24, cycling: 13, swimming: 46, strength: 50, yoga: 57}
const OTHER_ACTIVITY = 3000
const PAUSE = 1
const RESUME = 2
/** The duration of a step count sample that stands for one cadence reading. */
const STEP_SAMPLE_MS = 3000

const SERIES_TYPES = {
  DistanceWalkingRunning: 'distance',
  DistanceCycling: 'distance',
  DistanceSwimming: 'distance',
  RunningSpeed: 'speed',
  CyclingSpeed: 'speed',
  RunningPower: 'power',
  CyclingPower: 'power',
  CyclingCadence: 'cadence',
  StepCount: 'cadence'
}

const toQuantity = (unit, quantity) => (quantity === undefined ? undefined : {unit, quantity})
const toEvent = (type, time) => ({type, startDate: new Date(time), endDate: new Date(time)})

function toWorkoutSample(history, workout) {
  return {
    ...toBaseSample(history, workout),
    workoutActivityType: ACTIVITY_CODES[workout.activityType] ?? OTHER_ACTIVITY,
    duration: toQuantity('s', workout.durationS),
    totalDistance: toQuantity('meters', workout.distanceM),
    totalEnergyBurned: toQuantity('kcal', workout.energyKcal),
    events: workout.pauses.flatMap(({start, end}) => [toEvent(PAUSE, start), ...(end ? [toEvent(RESUME, end)] : [])]),
    metadata: {HKIndoorWorkout: workout.isIndoor, HKElevationAscended: toQuantity('m', workout.elevGainM)}
  }
}

function getStatistic(workout, identifier, unit) {
  const name = identifier.replace(QUANTITY_PREFIX, '')
  const mean = {HeartRate: workout.avgHR, cadence: workout.avgCadence, power: workout.avgPowerW}[
    SERIES_TYPES[name] ?? name
  ]
  if (mean === undefined) return undefined
  if (name === 'StepCount') return {sumQuantity: toQuantity(unit, (mean * workout.durationS) / 60), sources: []}
  const maximum = name === 'HeartRate' ? workout.maxHR : undefined
  return {averageQuantity: toQuantity(unit, mean), maximumQuantity: toQuantity(unit, maximum), sources: []}
}

function listRoutes({route = []}) {
  const locations = route.map(({lat, lon, altM, t}) => ({
    latitude: lat,
    longitude: lon,
    altitude: altM ?? 0,
    date: new Date(t),
    horizontalAccuracy: 5,
    verticalAccuracy: altM === undefined ? -1 : 3
  }))
  return locations.length > 0 ? [{locations}] : []
}

/** Like a Nitro hybrid object, the proxy is unusable once it is disposed. */
export function toWorkoutProxy(history, record, usage) {
  const workout = toWorkout(record, history.getSourceName(record.sourceId))
  const sample = toWorkoutSample(history, workout)
  const proxy = {
    ...sample,
    isDisposed: false,
    dispose: () => (proxy.isDisposed = true),
    toJSON: () => requireLiveProxy(proxy) && sample,
    ...usage.track({
      getStatistic: async (identifier, unit) => requireLiveProxy(proxy) && getStatistic(workout, identifier, unit),
      getWorkoutRoutes: async () => requireLiveProxy(proxy) && listRoutes(history.findWorkout(workout.id))
    })
  }
  return proxy
}

function requireLiveProxy(proxy) {
  if (proxy.isDisposed) throw new Error('The workout proxy was disposed')
  return proxy
}

export function listRelatedSamples(history, identifier, {filter, unit}) {
  const {sourceId, series} = history.findWorkout(requireLiveProxy(filter.workout).uuid)
  const name = identifier.replace(QUANTITY_PREFIX, '')
  const toStepCount = ({start, value}) => ({start, end: start + STEP_SAMPLE_MS, value: value * (STEP_SAMPLE_MS / 60e3)})
  return (series?.[SERIES_TYPES[name]] ?? [])
    .map(point => (name === 'StepCount' ? toStepCount(point) : point))
    .map(point => ({...toBaseSample(history, {...point, sourceId}), unit, quantity: point.value}))
}
