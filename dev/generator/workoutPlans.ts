import {MINUTE_MS, SECOND_MS, type TimeInterval} from '@data/models/time'

import type {WorkoutRecord} from '../health/HealthData'
import {type Course, COURSES, getCourseElevationGain} from './courses'
import {type DayProfile, getTimeOfDay} from './dayProfile'
import {Random} from './Random'
import {roundToMultiple} from './rounding'
import {type Session, WALK, WEEKLY_SESSIONS} from './sessions'

/** A workout's totals, which are cheap to generate, and what its recording is derived from. */
export interface WorkoutPlan {
  workout: Omit<WorkoutRecord, 'pauses'> & {durationS: number; pauses: TimeInterval[]}
  session: Session
  course?: Course
  restingHR: number
}

export const RECORDING_STEP_S = 10

const SKIP_PROBABILITY = 0.06
const NOTES_PROBABILITY = 0.3
const RATING_PROBABILITY = 0.45
const POOL_LENGTH_M = 25
const LAST_WEEK_DAY_COUNT = 7

function isInLastWeek({daysAgo}: DayProfile): boolean {
  return daysAgo >= 0 && daysAgo < LAST_WEEK_DAY_COUNT
}

function planWorkout(profile: DayProfile, session: Session, random: Random): WorkoutPlan {
  const {name, activityType, isIndoor, speed, pauseMinutes = 0} = session
  const start = getTimeOfDay(profile, session.startHour + random.getUniform(0, 0.3))
  const minutes = session.minutes * profile.trainingVolume * random.getNormal(1, 0.06)
  const durationS = roundToMultiple(minutes * 60, RECORDING_STEP_S)
  const pauseStart = start + roundToMultiple(durationS * random.getUniform(0.4, 0.6), RECORDING_STEP_S) * SECOND_MS
  const pauseMs = pauseMinutes * MINUTE_MS
  const speedFactor = random.getNormal(0.92 + 0.08 * profile.fitness, 0.018)
  const distanceM = speed && roundToMultiple(speed * speedFactor * durationS, name === 'swim' ? POOL_LENGTH_M : 1)
  const course = isIndoor ? undefined : COURSES[profile.dayIndex % COURSES.length]
  const hasNotes = random.getBoolean(NOTES_PROBABILITY) || (isInLastWeek(profile) && pauseMs > 0)
  const isRated = random.getBoolean(RATING_PROBABILITY) && profile.daysAgo > 0

  const workout = {
    id: `${name}-${profile.day}`,
    activityType,
    isIndoor,
    start,
    end: start + durationS * SECOND_MS + pauseMs,
    durationS,
    pauses: pauseMs > 0 ? [{start: pauseStart, end: pauseStart + pauseMs}] : [],
    // The phone records no heart rate.
    sourceId: session === WALK && isInLastWeek(profile) ? 'phone' : 'watch',
    distanceM,
    energyKcal: Math.round(session.kcalPerMinute * minutes * speedFactor),
    elevGainM: course && distanceM && Math.round(getCourseElevationGain(course, distanceM)),
    hasRoute: course !== undefined,
    notes: hasNotes ? random.pickItem(session.notes) : undefined,
    effortSaved: isRated ? Math.round(random.getNormal(session.effort, 0.45)) : undefined
  }
  return {workout, session, course, restingHR: profile.restingHR}
}

/** The last week has every session, so that each kind of workout is at the top of the list. */
export function planWorkouts(profile: DayProfile): WorkoutPlan[] {
  return WEEKLY_SESSIONS[profile.weekday].flatMap(session => {
    const random = new Random(`${session.name} ${profile.day}`)
    const isSkipped = random.getBoolean(SKIP_PROBABILITY) && !isInLastWeek(profile)
    return isSkipped ? [] : [planWorkout(profile, session, random)]
  })
}

/** A second device's record of the last week's ride, without route and heart rate. */
export function listDuplicateWorkouts(profile: DayProfile, plans: WorkoutPlan[]): WorkoutRecord[] {
  const rides = isInLastWeek(profile) ? plans.filter(plan => plan.session.activityType === 'cycling') : []
  return rides.map(({workout: {activityType, start, end, pauses, distanceM = 0}}) => ({
    id: `duplicate-${profile.day}`,
    activityType,
    start: start + 20 * SECOND_MS,
    end: end - 15 * SECOND_MS,
    pauses,
    distanceM: Math.round(distanceM * 0.99),
    sourceId: 'bikeComputer'
  }))
}
