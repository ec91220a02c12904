import {differenceInYears} from 'date-fns/differenceInYears'

export interface MaxHeartRate {
  bpm: number
  origin: 'setting' | 'age' | 'recorded'
}

interface BirthDetails {
  birthDate?: number
  birthYear?: number
}

const MAX_HR_AT_BIRTH = 220

/** Age in whole years at `time`. The health store's birth date takes precedence over the birth year setting. */
export function getAge({birthDate, birthYear}: BirthDetails, time: number): number | undefined {
  if (birthDate !== undefined) return differenceInYears(time, birthDate)
  return birthYear === undefined ? undefined : new Date(time).getFullYear() - birthYear
}

interface MaxHeartRateInputs {
  settingBpm?: number
  age?: number
  highestRecordedBpm?: number
}

export function resolveMaxHeartRate({settingBpm, age, highestRecordedBpm}: MaxHeartRateInputs): MaxHeartRate | null {
  if (settingBpm !== undefined) return {bpm: settingBpm, origin: 'setting'}
  if (age !== undefined) return {bpm: MAX_HR_AT_BIRTH - age, origin: 'age'}
  return highestRecordedBpm === undefined ? null : {bpm: Math.round(highestRecordedBpm), origin: 'recorded'}
}
