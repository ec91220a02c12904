import type {SampleType} from '@data/models/metric'
import type {DayKey, TimeInterval} from '@data/models/time'
import {getDayStart, listDays, shiftDay, toDayKey} from '@domain/time/days'
import {overlapsRange, sortByStart} from '@domain/time/intervals'

import type {SampleRecord, SleepRecord, WorkoutRecord} from '../health/HealthData'
import type {HealthHistory} from '../health/HealthHistory'
import {generateActivity, generatePhoneSteps} from './activitySamples'
import {generateBodyFat, generateHeight, generateVo2Max, generateWeight} from './bodySamples'
import {createDayProfile, type DayProfile} from './dayProfile'
import {generateSleep} from './sleep'
import {SOURCE_IDS_BY_TYPE, SOURCES} from './sources'
import {
  generateHeartRate,
  generateHrv,
  generateOxygenSaturation,
  generateRespiratoryRate,
  generateRestingHeartRate,
  generateSkinTemperature
} from './vitalSamples'
import {listDuplicateWorkouts, planWorkouts, type WorkoutPlan} from './workoutPlans'
import {generateRecordedWorkout} from './workoutRecording'

type DayGenerator<Item> = (profile: DayProfile, plans: WorkoutPlan[]) => Item[]

export const HISTORY_DAY_COUNTS = {calibrating: 4, ninetyDays: 90, full: 426, tenYears: 3653}

/** Days after `today` are generated too, so that data keeps arriving while the clock runs. */
const FUTURE_DAY_COUNT = 60
const DAY_KEY_SUFFIX = /\d{4}-\d{2}-\d{2}$/

const SAMPLE_GENERATORS: Record<SampleType, DayGenerator<SampleRecord>> = {
  steps: (profile, plans) => [...generateActivity('steps', profile, plans), ...generatePhoneSteps(profile, plans)],
  activeEnergy: (profile, plans) => generateActivity('activeEnergy', profile, plans),
  exerciseMin: (profile, plans) => generateActivity('exerciseMin', profile, plans),
  standHours: (profile, plans) => generateActivity('standHours', profile, plans),
  daylightMin: (profile, plans) => generateActivity('daylightMin', profile, plans),
  heartRate: generateHeartRate,
  restingHR: generateRestingHeartRate,
  hrv: generateHrv,
  spo2: generateOxygenSaturation,
  respRate: generateRespiratoryRate,
  skinTempDelta: generateSkinTemperature,
  weight: generateWeight,
  bodyFat: generateBodyFat,
  vo2max: generateVo2Max,
  height: generateHeight
}

function getOrCreate<Value>(cache: Map<string, Value>, key: string, createValue: () => Value): Value {
  const value = cache.get(key) ?? createValue()
  cache.set(key, value)
  return value
}

function generateWorkouts(profile: DayProfile, plans: WorkoutPlan[]): WorkoutRecord[] {
  return [...plans.map(plan => plan.workout), ...listDuplicateWorkouts(profile, plans)]
}

/** A seeded history of `dayCount` days that end on the day of `now`. Each day is generated when it is first read. */
export class GeneratedHistory implements HealthHistory {
  readonly sources = SOURCES
  readonly birthDate = getDayStart('1991-06-15')
  readonly ringGoals = {activeEnergy: 650, exerciseMin: 45, standHours: 12}
  readonly start: number

  private readonly today: DayKey
  private readonly firstDay: DayKey
  private readonly lastDay: DayKey
  private readonly days = new Map<DayKey, {profile: DayProfile; plans: WorkoutPlan[]}>()
  private readonly samples = new Map<string, SampleRecord[]>()
  private readonly sleepIntervals = new Map<DayKey, SleepRecord[]>()
  private readonly recordedWorkouts = new Map<string, WorkoutRecord>()

  constructor(now: number, dayCount = HISTORY_DAY_COUNTS.full) {
    this.today = toDayKey(now)
    this.firstDay = shiftDay(this.today, 1 - dayCount)
    this.lastDay = shiftDay(this.today, FUTURE_DAY_COUNT)
    // The first night starts on the evening before.
    this.start = getDayStart(shiftDay(this.firstDay, -1))
  }

  listSourceIds(type: SampleType | 'sleep'): string[] {
    return SOURCE_IDS_BY_TYPE[type] ?? ['watch']
  }

  listSamples(type: SampleType, from: number, to: number): SampleRecord[] {
    if (type === 'height') {
      return this.generateDay(this.firstDay, generateHeight).filter(sample => overlapsRange(sample, from, to))
    }
    // A sample from the evening before the first night would add a day to the history.
    return this.listRecords(Math.max(from, getDayStart(this.firstDay)), to, day =>
      getOrCreate(this.samples, `${type} ${day}`, () => this.generateDay(day, SAMPLE_GENERATORS[type]))
    )
  }

  listSleepIntervals(from: number, to: number): SleepRecord[] {
    return this.listRecords(from, to, day =>
      getOrCreate(this.sleepIntervals, day, () => this.generateDay(day, generateSleep))
    )
  }

  listWorkouts(from: number, to: number): WorkoutRecord[] {
    return this.listRecords(from, to, day => this.generateDay(day, generateWorkouts))
  }

  findWorkout(workoutId: string): WorkoutRecord | undefined {
    const day = DAY_KEY_SUFFIX.exec(workoutId)?.[0]
    if (!day || day < this.firstDay || day > this.lastDay) return undefined
    const plan = this.generateDay(day, (_, plans) => plans).find(({workout}) => workout.id === workoutId)
    if (!plan) return this.generateDay(day, listDuplicateWorkouts).find(({id}) => id === workoutId)
    return getOrCreate(this.recordedWorkouts, workoutId, () => generateRecordedWorkout(plan))
  }

  private listRecords<Item extends TimeInterval>(from: number, to: number, listDay: (day: DayKey) => Item[]): Item[] {
    const end = Math.min(to, getDayStart(this.lastDay))
    const start = Math.max(from, getDayStart(this.firstDay))
    if (to <= this.start || from >= end) return []
    // A day's records include the night that starts on the evening before.
    const days = listDays({firstDay: toDayKey(start), lastDay: shiftDay(toDayKey(end - 1), 1)})
    return sortByStart(days.flatMap(listDay).filter(record => overlapsRange(record, from, to)))
  }

  private generateDay<Item>(day: DayKey, generate: DayGenerator<Item>): Item[] {
    const {profile, plans} = getOrCreate(this.days, day, () => {
      const dayProfile = createDayProfile(day, this.today)
      return {profile: dayProfile, plans: planWorkouts(dayProfile)}
    })
    return profile.hasData ? generate(profile, plans) : []
  }
}
