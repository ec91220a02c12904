import type {Series} from '@components/charts/types'
import {getBucketMeans} from '@domain/ranges/buckets'
import type {Period} from '@domain/ranges/periods'
import type {DailyLoad} from '@domain/trainingLoad/trainingLoad'
import type {Localization} from '@i18n/localization'
import type {TrainingHistory, TrainingLoadDetails} from '@queries/scores/loadTrainingLoad'

/** One sentence on what the ratio says, or on why it has no band yet. */
export function describeLoad(load: TrainingLoadDetails, {t, format}: Localization): string {
  const {ratio, band, acuteLoad, workoutDayCount, hasEarlierWorkout} = load
  if (ratio === null) return t('scores.load.sentence.belowZones')
  if (!hasEarlierWorkout) return t('scores.load.sentence.shortHistory')
  if (band === 'buildingBaseline') return t('scores.load.sentence.fewDays', {dayCount: workoutDayCount})
  if (acuteLoad === 0) return t('scores.load.sentence.none')
  if (ratio === 1) return t('scores.load.sentence.same')
  return t(ratio > 1 ? 'scores.load.sentence.more' : 'scores.load.sentence.less', {
    percent: format.percent(Math.abs(ratio - 1))
  })
}

/** The bucket means of one field. A rest day has a load of 0, but the days before the first workout ever are missing. */
export function getLoadSeries(
  {dailyLoads, hasEarlierWorkout}: TrainingHistory,
  period: Period,
  field: keyof Pick<DailyLoad, 'dayLoad' | 'acuteLoad' | 'chronicLoad'>
): Series {
  const firstIndex = hasEarlierWorkout ? 0 : dailyLoads.findIndex(load => load.workoutDayCount > 0)
  const recordedLoads = firstIndex === -1 ? [] : dailyLoads.slice(firstIndex)
  return getBucketMeans(
    recordedLoads.map(load => ({day: load.day, value: load[field]})),
    period
  )
}
