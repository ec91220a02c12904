import {DAY_MS, type DayKey, HOUR_MS, MINUTE_MS, type TimeInterval} from '@data/models/time'
import {countDaysBetween, getDayEnd, getDayStart} from '@domain/time/days'

import {Random} from './Random'

/** The state of the generated user on one day, from which all of that day's records follow. */
export interface DayProfile extends TimeInterval {
  day: DayKey
  /** Days before the day on which the history was created. */
  daysAgo: number
  /** Days since a fixed Monday. */
  dayIndex: number
  /** 0 is Sunday. */
  weekday: number
  isWeekend: boolean
  /** Scales workout durations over a block of three rising weeks and one easy week. */
  trainingVolume: number
  /** From 0 to 1. It rises over the last year. */
  fitness: number
  /** A z-score that raises HRV and lowers resting heart rate. */
  recovery: number
  restingHR: number
  /** The night that ends on this day. */
  night: TimeInterval
  nightRecording: 'staged' | 'unstaged' | 'inBedOnly'
  /** False on a day without any record. */
  hasData: boolean
  hasRing: boolean
  /** 1 in midsummer and 0 in midwinter. */
  season: number
}

const BLOCK_START_DAY = '2000-01-03'
const WEEKLY_VOLUMES = [0.95, 1, 1.14, 0.82]
const BLOCK_DAY_COUNT = WEEKLY_VOLUMES.length * 7
const PEAK_FATIGUE_BLOCK_DAY = 20
const MIDSUMMER_BLOCK_DAY = 180
const YEAR_DAY_COUNT = 365.25

const UNSTAGED_DAYS_AGO = 9
const IN_BED_ONLY_DAYS_AGO = 12
const MISSING_DAYS_AGO = [24, 52, 53, 131, 132, 133, 260]
const RING_DAY_COUNT = 35
/** The ring records fewer nights than the watch, which therefore stays the first source. */
const RING_PROBABILITY = 0.75
const TODAY_RECOVERY = 1.05

function getCyclePhase(dayIndex: number, peakDayIndex: number, periodDayCount: number): number {
  return Math.cos((2 * Math.PI * (dayIndex - peakDayIndex)) / periodDayCount)
}

/** The local time `hour` hours into the day. Counting back from midnight skips a night-time DST change. */
export function getTimeOfDay({end}: TimeInterval, hour: number): number {
  return end - DAY_MS + Math.round((hour * HOUR_MS) / MINUTE_MS) * MINUTE_MS
}

function createNight(dayInterval: TimeInterval, isWeekend: boolean, recovery: number, random: Random): TimeInterval {
  const bedtimeHour = random.getNormal(isWeekend ? 0.1 : -0.85, 0.42) - 0.15 * recovery
  const wakeHour = isWeekend ? random.getNormal(7.95, 0.28) : random.getNormal(6.6, 0.14)
  return {start: getTimeOfDay(dayInterval, bedtimeHour), end: getTimeOfDay(dayInterval, wakeHour)}
}

function getNightRecording(daysAgo: number): DayProfile['nightRecording'] {
  if (daysAgo === UNSTAGED_DAYS_AGO) return 'unstaged'
  return daysAgo === IN_BED_ONLY_DAYS_AGO ? 'inBedOnly' : 'staged'
}

export function createDayProfile(day: DayKey, today: DayKey): DayProfile {
  const random = new Random(`profile ${day}`)
  const interval = {start: getDayStart(day), end: getDayEnd(day)}
  const daysAgo = countDaysBetween(day, today)
  const dayIndex = countDaysBetween(BLOCK_START_DAY, day)
  const weekday = new Date(interval.start).getDay()
  const isWeekend = weekday === 0 || weekday === 6
  const fitness = 1 / (1 + Math.exp((daysAgo - 170) / 80))
  const fatigue = getCyclePhase(dayIndex, PEAK_FATIGUE_BLOCK_DAY, BLOCK_DAY_COUNT)
  const recovery = daysAgo === 0 ? TODAY_RECOVERY : random.getUniform(-0.9, 0.9) - 0.8 * fatigue
  const restingHRNoise = daysAgo === 0 ? -0.5 : random.getUniform(-2.2, 2.2)
  const nightRecording = getNightRecording(daysAgo)

  return {
    ...interval,
    day,
    daysAgo,
    dayIndex,
    weekday,
    isWeekend,
    trainingVolume: WEEKLY_VOLUMES[Math.floor((dayIndex % BLOCK_DAY_COUNT) / 7)],
    fitness,
    recovery,
    restingHR: Math.round(58.5 - 4.5 * fitness - 0.8 * recovery + restingHRNoise),
    night: createNight(interval, isWeekend, recovery, random),
    nightRecording,
    hasData: !MISSING_DAYS_AGO.includes(daysAgo),
    hasRing: daysAgo < RING_DAY_COUNT && nightRecording === 'staged' && random.getBoolean(RING_PROBABILITY),
    season: (1 + getCyclePhase(dayIndex, MIDSUMMER_BLOCK_DAY, YEAR_DAY_COUNT)) / 2
  }
}
