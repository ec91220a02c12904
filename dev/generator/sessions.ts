import type {ActivityType} from '@data/models/activityTable'

/** A kind of workout that recurs every week. */
export interface Session {
  /** A workout's id is `<name>-<day>`. */
  name: string
  activityType: ActivityType
  startHour: number
  minutes: number
  isIndoor: boolean
  /** Metres per second, at full fitness. */
  speed?: number
  cadence?: number
  /** Watts per metre per second. */
  powerPerSpeed?: number
  stepsPerMinute: number
  kcalPerMinute: number
  pauseMinutes?: number
  effort: number
  notes: string[]
  /** The fraction of the heart rate reserve at `minute`, when `progress` of the workout is done. */
  getIntensity(progress: number, minute: number): number
}

function isWorkInterval(minute: number, workMinutes: number, restMinutes: number): boolean {
  return minute % (workMinutes + restMinutes) < workMinutes
}

const RUN = {
  activityType: 'running',
  cadence: 171,
  powerPerSpeed: 82,
  stepsPerMinute: 171,
  kcalPerMinute: 12.4
} as const

const LONG_RUN: Session = {
  ...RUN,
  name: 'run',
  startHour: 9.25,
  minutes: 54,
  isIndoor: false,
  speed: 3.25,
  pauseMinutes: 1,
  effort: 6,
  notes: ['River loop, faster second half.', 'Cold start, legs felt good after the hill.', 'New shoes.'],
  getIntensity: progress => 0.62 + 0.12 * progress + (progress > 0.9 ? 0.15 : 0)
}

const INTERVAL_RUN: Session = {
  ...RUN,
  name: 'intervals',
  startHour: 7.25,
  minutes: 40,
  isIndoor: false,
  speed: 3.35,
  effort: 8,
  notes: ['3 min hard, 2 min easy.', 'Windy on the way back.'],
  getIntensity(progress, minute) {
    if (minute < 10 || progress > 0.87) return 0.57
    return isWorkInterval(minute, 3, 2) ? 0.9 : 0.54
  }
}

const TREADMILL_RUN: Session = {
  ...RUN,
  name: 'treadmill',
  startHour: 18.5,
  minutes: 32,
  isIndoor: true,
  speed: 3.02,
  effort: 4,
  notes: ['Easy run at 1% incline.'],
  getIntensity: progress => 0.57 + 0.08 * progress
}

const RIDE: Session = {
  name: 'ride',
  activityType: 'cycling',
  startHour: 10.2,
  minutes: 88,
  isIndoor: false,
  speed: 7.4,
  cadence: 86,
  powerPerSpeed: 25,
  stepsPerMinute: 0,
  kcalPerMinute: 9.6,
  pauseMinutes: 12,
  effort: 5,
  notes: ['Coffee stop at the lake.', 'Headwind all the way out.'],
  getIntensity: (_, minute) => 0.57 + 0.06 * Math.sin(minute / 4)
}

const SWIM: Session = {
  name: 'swim',
  activityType: 'swimming',
  startHour: 7.4,
  minutes: 34,
  isIndoor: true,
  speed: 0.8,
  stepsPerMinute: 0,
  kcalPerMinute: 9,
  effort: 5,
  notes: ['Drills, then a steady set.'],
  getIntensity: (_, minute) => (isWorkInterval(minute, 6, 1) ? 0.63 : 0.45)
}

export const WALK: Session = {
  name: 'walk',
  activityType: 'walking',
  startHour: 12.4,
  minutes: 34,
  isIndoor: false,
  speed: 1.45,
  stepsPerMinute: 114,
  kcalPerMinute: 4.3,
  effort: 2,
  notes: ['Lunch walk through the park.'],
  getIntensity: () => 0.34
}

const STRENGTH: Session = {
  name: 'strength',
  activityType: 'strength',
  startHour: 18.25,
  minutes: 44,
  isIndoor: true,
  stepsPerMinute: 14,
  kcalPerMinute: 6.2,
  effort: 6,
  notes: ['Squats, rows and core.', 'Deadlifts 3 × 5, then pull-ups.'],
  getIntensity: (_, minute) => (isWorkInterval(minute, 1.5, 2) ? 0.64 : 0.32)
}

const YOGA: Session = {
  name: 'yoga',
  activityType: 'yoga',
  startHour: 19.5,
  minutes: 32,
  isIndoor: true,
  stepsPerMinute: 3,
  kcalPerMinute: 3.2,
  effort: 2,
  notes: ['Hips and hamstrings.'],
  getIntensity: progress => 0.16 + 0.22 * Math.sin(Math.PI * progress)
}

/** Indexed by weekday, from Sunday. */
export const WEEKLY_SESSIONS: Session[][] = [
  [LONG_RUN],
  [YOGA],
  [INTERVAL_RUN],
  [WALK, STRENGTH],
  [TREADMILL_RUN],
  [SWIM],
  [RIDE]
]
