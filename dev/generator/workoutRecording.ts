import {cumsum, max, mean, range, sum} from 'd3-array'

import {SECOND_MS, type TimeInterval} from '@data/models/time'
import type {RoutePoint, SeriesPoint} from '@data/models/workout'

import type {WorkoutRecord} from '../health/HealthData'
import {createCourseLocator, getCourseAltitude} from './courses'
import {Random} from './Random'
import {roundTo} from './rounding'
import {RECORDING_STEP_S, type WorkoutPlan} from './workoutPlans'

interface RecordingStep extends TimeInterval {
  heartRate: number
  /** Speed and power relative to a steady effort on the flat. */
  speedFactor: number
  powerFactor: number
}

const MAX_HEART_RATE = 185
const STEP_MS = RECORDING_STEP_S * SECOND_MS
/** The share of the gap to its target that heart rate closes in a step. */
const HEART_RATE_RESPONSE = 0.2
const GRADE_WINDOW = 0.005

function getGrade({course, workout: {distanceM}}: WorkoutPlan, progress: number): number {
  if (!course || !distanceM) return 0
  const rise =
    getCourseAltitude(course, distanceM, progress + GRADE_WINDOW) - getCourseAltitude(course, distanceM, progress)
  return rise / (GRADE_WINDOW * distanceM)
}

function simulateSteps(plan: WorkoutPlan): RecordingStep[] {
  const {workout, session, restingHR} = plan
  const random = new Random(`recording ${workout.id}`)
  const stepCount = workout.durationS / RECORDING_STEP_S
  const gradeSlowdown = session.activityType === 'cycling' ? 6 : 1.8
  let time = workout.start
  let heartRate = restingHR + 32
  let drift = 0

  return range(stepCount).map(index => {
    const pause = workout.pauses.find(({start}) => start === time)
    if (pause) {
      time = pause.end
      heartRate -= 18
    }
    const progress = index / stepCount
    const grade = getGrade(plan, progress)
    drift = 0.85 * drift + random.getNormal(0, 0.012)
    const intensity = session.getIntensity(progress, (index * RECORDING_STEP_S) / 60) + drift
    const targetHeartRate = restingHR + Math.min(0.97, intensity + 1.6 * grade) * (MAX_HEART_RATE - restingHR)
    heartRate += HEART_RATE_RESPONSE * (targetHeartRate - heartRate) + random.getNormal(0, 0.7)
    const effortFactor = 0.5 + 0.75 * intensity
    time += STEP_MS
    return {
      start: time - STEP_MS,
      end: time,
      heartRate: Math.round(heartRate),
      speedFactor: effortFactor * Math.exp(-gradeSlowdown * grade),
      powerFactor: effortFactor * Math.exp(gradeSlowdown * grade)
    }
  })
}

function toReadings(steps: RecordingStep[], getValue: (step: RecordingStep, index: number) => number): SeriesPoint[] {
  return steps.map((step, index) => ({start: step.start, end: step.start, value: getValue(step, index)}))
}

function getRoundedMean(points: SeriesPoint[] | undefined): number | undefined {
  const meanValue = mean(points ?? [], point => point.value)
  return meanValue && Math.round(meanValue)
}

function createRoute({course, workout}: WorkoutPlan, distances: SeriesPoint[]): RoutePoint[] | undefined {
  const {distanceM} = workout
  if (!course || !distanceM) return undefined
  const getCoordinates = createCourseLocator(course, distanceM)
  const createPoint = (t: number, coveredM: number): RoutePoint => {
    const progress = coveredM / distanceM
    return {...getCoordinates(progress), altM: roundTo(getCourseAltitude(course, distanceM, progress), 1), t}
  }
  const coveredDistances = cumsum(distances, point => point.value)

  return distances.flatMap(({start, end, value}, index) => {
    const endPoint = createPoint(end, coveredDistances[index])
    const isSegmentStart = distances[index - 1]?.end !== start
    return isSegmentStart ? [createPoint(start, coveredDistances[index] - value), endPoint] : [endPoint]
  })
}

export function generateWorkoutHeartRate(plan: WorkoutPlan): SeriesPoint[] {
  return plan.workout.sourceId === 'watch' ? toReadings(simulateSteps(plan), step => step.heartRate) : []
}

/** The planned workout with its route, its series and their averages. The distance series adds up to `distanceM`. */
export function generateRecordedWorkout(plan: WorkoutPlan): WorkoutRecord {
  const {workout, session} = plan
  const {distanceM, durationS} = workout
  const heartRate = generateWorkoutHeartRate(plan)
  const workoutWithHeartRate = {...workout, avgHR: getRoundedMean(heartRate), maxHR: max(heartRate, ({value}) => value)}
  if (!distanceM) return {...workoutWithHeartRate, series: {heartRate}}

  const {cadence: baseCadence, powerPerSpeed} = session
  const steps = simulateSteps(plan)
  const metresPerFactor = distanceM / sum(steps, step => step.speedFactor)
  const distance = steps.map(({start, end, speedFactor}) => ({start, end, value: speedFactor * metresPerFactor}))
  const speed = toReadings(steps, (_, index) => distance[index].value / RECORDING_STEP_S)
  const cadence = baseCadence ? toReadings(steps, step => Math.round(baseCadence * step.speedFactor ** 0.25)) : []
  const basePower = powerPerSpeed && (powerPerSpeed * distanceM) / durationS
  const power = basePower ? toReadings(steps, step => Math.round(basePower * step.powerFactor)) : []

  return {
    ...workoutWithHeartRate,
    avgCadence: getRoundedMean(cadence),
    avgPowerW: getRoundedMean(power),
    route: createRoute(plan, distance),
    series: {heartRate, distance, speed, cadence, power}
  }
}
