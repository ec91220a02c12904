import type {SleepStage} from '@data/models/sleep'
import {MINUTE_MS, type TimeInterval} from '@data/models/time'

import type {SleepRecord} from '../health/HealthData'
import {type DayProfile, getTimeOfDay} from './dayProfile'
import {Random} from './Random'

const MIN_STAGE_MINUTES = 2
const NAP_PERIOD_DAY_COUNT = 17
const FIRST_NAP_DAYS_AGO = 5
const NAP_HOUR = 15.2

/** The minutes of each stage in a cycle of about 90 minutes. Deep sleep fades and REM grows as the night goes on. */
function listCycleStages(cycleIndex: number, random: Random): [SleepStage, number][] {
  const deepMinutes = 42 - 15 * cycleIndex
  return [
    ['core', random.getUniform(14, 26) + 4 * cycleIndex],
    ['deep', deepMinutes * random.getUniform(0.75, 1.2)],
    ['core', random.getUniform(18, 30)],
    ['rem', (10 + 6.5 * cycleIndex) * random.getUniform(0.8, 1.25)],
    ['awake', random.getBoolean(0.55) ? random.getUniform(2, 8) : 0]
  ]
}

function generateStages(night: TimeInterval, sourceId: string, random: Random): SleepRecord[] {
  const records: SleepRecord[] = []
  let start = night.start
  for (let cycleIndex = 0; start < night.end; cycleIndex++) {
    for (const [stage, minutes] of listCycleStages(cycleIndex, random)) {
      if (minutes < MIN_STAGE_MINUTES || start === night.end) continue
      const end = Math.min(night.end, start + Math.round(minutes) * MINUTE_MS)
      const previousRecord = records.at(-1)
      if (previousRecord?.stage === stage) previousRecord.end = end
      else records.push({stage, start, end, sourceId})
      start = end
    }
  }
  return records
}

function widenInterval({start, end}: TimeInterval, minutesBefore: number, minutesAfter: number): TimeInterval {
  return {start: start - Math.round(minutesBefore) * MINUTE_MS, end: end + Math.round(minutesAfter) * MINUTE_MS}
}

export function generateSleep(profile: DayProfile): SleepRecord[] {
  const {day, daysAgo, night, nightRecording, hasRing} = profile
  const random = new Random(`sleep ${day}`)
  const timeInBed = widenInterval(night, random.getUniform(8, 22), random.getUniform(2, 9))
  const records: SleepRecord[] = [{stage: 'inBed', ...timeInBed, sourceId: 'phone'}]

  if (nightRecording === 'staged') records.push(...generateStages(night, 'watch', random))
  if (nightRecording === 'unstaged') records.push({stage: 'asleep', ...night, sourceId: 'watch'})
  if (hasRing) {
    const ringNight = widenInterval(night, random.getNormal(-6, 4), random.getNormal(-3, 3))
    records.push(...generateStages(ringNight, 'ring', random))
  }
  if (daysAgo % NAP_PERIOD_DAY_COUNT === FIRST_NAP_DAYS_AGO) {
    const start = getTimeOfDay(profile, NAP_HOUR)
    records.push({
      stage: 'asleep',
      ...widenInterval({start, end: start}, 0, random.getUniform(22, 45)),
      sourceId: 'watch'
    })
  }
  return records
}
