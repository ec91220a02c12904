import {range, sum} from 'd3-array'

import type {SampleType} from '@data/models/metric'
import {MINUTE_MS, type TimeInterval} from '@data/models/time'
import {getOverlapMs} from '@domain/time/intervals'

import type {SampleRecord} from '../health/HealthData'
import {type DayProfile, getTimeOfDay} from './dayProfile'
import {Random} from './Random'
import type {WorkoutPlan} from './workoutPlans'

interface ActivityHour extends TimeInterval {
  /** False while the watch charges, which leaves the hour to the phone. */
  isWatchWorn: boolean
  everydaySteps: number
  steps: number
  activeEnergy: number
  exerciseMin: number
  standHours: number
  daylightMin: number
}

type ActivityMetric = SampleType & keyof ActivityHour

const FIRST_HOUR = 6
const CHARGING_HOUR = 21
/** Steps outside workouts in each hour from FIRST_HOUR. */
const WEEKDAY_STEPS = [140, 320, 950, 260, 210, 240, 720, 430, 200, 250, 280, 980, 520, 330, 220, 170, 70]
const WEEKEND_STEPS = [0, 0, 220, 310, 380, 520, 460, 540, 880, 920, 610, 420, 330, 360, 240, 160, 90]
const KCAL_PER_STEP = 0.034
const BRISK_HOUR_STEPS = 700
const STAND_HOUR_STEPS = 130

function generateHours(profile: DayProfile, plans: WorkoutPlan[]): ActivityHour[] {
  const random = new Random(`activity ${profile.day}`)
  const hourlySteps = profile.isWeekend ? WEEKEND_STEPS : WEEKDAY_STEPS
  const dayFactor = random.getNormal(0.9 + 0.2 * profile.season, 0.17)
  const daylightHalfHours = 4.2 + 3.6 * profile.season

  return range(hourlySteps.length).map(index => {
    const hour = FIRST_HOUR + index
    const [start, end] = [getTimeOfDay(profile, hour), getTimeOfDay(profile, hour + 1)]
    const sumWorkouts = (getRatePerMinute: (plan: WorkoutPlan) => number): number =>
      sum(plans, plan => {
        const {workout} = plan
        const overlapMs = Math.max(0, getOverlapMs({start, end}, workout))
        return (overlapMs / (workout.end - workout.start)) * (workout.durationS / 60) * getRatePerMinute(plan)
      })
    const everydaySteps = end > profile.night.end ? hourlySteps[index] * dayFactor * random.getUniform(0.45, 1.55) : 0
    const workoutMinutes = sumWorkouts(() => 1)
    const outdoorMinutes = sumWorkouts(({session}) => (session.isIndoor ? 0 : 1)) + everydaySteps / 90
    const workoutKcal = sumWorkouts(({workout}) => ((workout.energyKcal ?? 0) / workout.durationS) * 60)

    return {
      start,
      end,
      isWatchWorn: hour !== CHARGING_HOUR,
      everydaySteps,
      steps: everydaySteps + sumWorkouts(({session}) => session.stepsPerMinute),
      activeEnergy: everydaySteps * KCAL_PER_STEP + workoutKcal,
      exerciseMin: Math.min(60, workoutMinutes + (everydaySteps > BRISK_HOUR_STEPS ? everydaySteps / 260 : 0)),
      standHours: everydaySteps > STAND_HOUR_STEPS || workoutMinutes > 0 ? 1 : 0,
      daylightMin: Math.abs(hour + 0.5 - 12.8) < daylightHalfHours ? Math.min(60, outdoorMinutes) : 0
    }
  })
}

/** The watch's hourly totals of one type. */
export function generateActivity(type: ActivityMetric, profile: DayProfile, plans: WorkoutPlan[]): SampleRecord[] {
  return generateHours(profile, plans)
    .filter(hour => hour.isWatchWorn && Math.round(hour[type]) > 0)
    .map(hour => ({type, value: Math.round(hour[type]), start: hour.start, end: hour.end, sourceId: 'watch'}))
}

/** The phone counts most everyday steps a second time, and is left behind for workouts. */
export function generatePhoneSteps(profile: DayProfile, plans: WorkoutPlan[]): SampleRecord[] {
  const random = new Random(`phone ${profile.day}`)
  return generateHours(profile, plans)
    .filter(hour => hour.everydaySteps > 0)
    .map(({start, end, everydaySteps}) => ({
      type: 'steps',
      value: Math.round(everydaySteps * random.getUniform(0.65, 0.98)),
      start: start + 4 * MINUTE_MS,
      end: end - 7 * MINUTE_MS,
      sourceId: 'phone'
    }))
}
