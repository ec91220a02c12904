import {max} from 'd3-array'

import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import {SECOND_MS} from '@data/models/time'
import {METRES_PER_FOOT} from '@domain/units/conversions'
import {getSplitLengthM} from '@domain/workouts/distanceUnit'
import {findFastestSplit, type Split} from '@domain/workouts/splits'
import {joinQuantity, MISSING_VALUE, type Quantity} from '@i18n/format/quantity'
import type {Localization} from '@i18n/localization'

/** The texts of one line of the table. A column that the workout lacks is undefined in every line. */
export interface SplitCells {
  distance: string
  /** The pace, or the time where the sport states a speed. */
  duration: string
  speed?: string
  heartRate?: string
  elevation?: string
}

export interface SplitRowModel {
  split: Split
  number: number
  cells: SplitCells
  /** The row's parts with their units, for a window that is too narrow for the columns. */
  title: string
  speed: Quantity
  details: string[]
  /** The whole row in words. */
  description: string
  /** The split's speed as a fraction of the highest. */
  speedRatio: number
  isFastest: boolean
}

export interface SplitTable {
  header: SplitCells
  rows: SplitRowModel[]
}

export function createSplitTable(splits: Split[], activityType: ActivityType, localization: Localization): SplitTable {
  const {t, format, units} = localization
  const {speedStyle} = ACTIVITIES[activityType]
  const showsSpeed = speedStyle === 'speed'
  const hasHeartRate = splits.some(({avgHR}) => avgHR !== undefined)
  const hasElevation = splits.some(split => split.elevationChangeM !== undefined)
  const splitLengthM = getSplitLengthM(activityType, units)
  const elevationUnitM = units === 'metric' ? 1 : METRES_PER_FOOT
  const highestSpeedMps = max(splits, ({speedMps}) => speedMps) ?? 1
  const fastestSplit = findFastestSplit(splits)

  /** A swim counts up in metres or yards. Other sports number their splits and give the last one's length. */
  function formatDistance({distanceM, isPartial}: Split, index: number): string {
    if (speedStyle === 'swimPace') return format.distance(index * splitLengthM + distanceM, activityType)[0].value
    return isPartial ? format.number(distanceM / splitLengthM, 2) : String(index + 1)
  }

  function createRow(split: Split, index: number): SplitRowModel {
    const {speedMps, avgHR, elevationChangeM = 0} = split
    const speed = speedMps === undefined ? [{value: MISSING_VALUE}] : format.speed(speedMps, activityType)
    const time = format.stopwatch((split.endMs - split.startMs) / SECOND_MS)
    const heartRate = avgHR === undefined ? MISSING_VALUE : format.number(avgHR)
    const elevation = format.signedNumber(elevationChangeM / elevationUnitM)
    const title = split.isPartial
      ? t('workoutDetail.splits.partial', {distance: joinQuantity(format.distance(split.distanceM, activityType))})
      : t('workoutDetail.splits.split', {number: index + 1})
    const details = [
      showsSpeed && time,
      avgHR !== undefined && joinQuantity([{value: heartRate, unit: t('common.unit.bpm')}]),
      hasElevation && joinQuantity([{...format.elevation(0)[0], value: elevation}]),
      split === fastestSplit && t('workoutDetail.splits.fastest')
    ].filter(detail => detail !== false)
    return {
      split,
      number: index + 1,
      cells: {
        distance: formatDistance(split, index),
        duration: showsSpeed ? time : speed[0].value,
        speed: showsSpeed ? speed[0].value : undefined,
        heartRate: hasHeartRate ? heartRate : undefined,
        elevation: hasElevation ? elevation : undefined
      },
      title,
      speed,
      details,
      description: [title, joinQuantity(speed), ...details].join(', '),
      speedRatio: (speedMps ?? 0) / highestSpeedMps,
      isFastest: split === fastestSplit
    }
  }

  return {
    header: {
      distance: format.distance(0, activityType)[0].unit ?? '',
      duration: t(showsSpeed ? 'workoutDetail.metric.durationS' : 'workoutDetail.splits.pace'),
      speed: showsSpeed ? format.speed(1, activityType)[0].unit : undefined,
      heartRate: hasHeartRate ? t('common.unit.bpm') : undefined,
      elevation: hasElevation ? t('workoutDetail.splits.elevation') : undefined
    },
    rows: splits.map(createRow)
  }
}
