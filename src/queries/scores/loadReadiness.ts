import type {DayKey, DayRange} from '@data/models/time'
import {calculateReadiness, type Readiness} from '@domain/readiness/readiness'
import {buildReadinessSeries} from '@domain/readiness/readinessSeries'
import {listMainSleeps} from '@domain/sleep/sleepDays'
import {BASELINE_DAY_COUNT} from '@domain/statistics/baseline'
import {listDays, shiftDay, toDayRange} from '@domain/time/days'
import type {HealthContext} from '@queries/core/healthContext'
import {loadIfGranted} from '@queries/core/loadIfGranted'
import {loadSamples} from '@queries/metrics/loadSamples'
import {loadSleepDays} from '@queries/sleep/loadSleepDays'

/** One entry per day of `range` up to today. Only HRV needs access: a denied resting heart rate or sleep is missing. */
export async function loadReadinessHistory(context: HealthContext, range: DayRange): Promise<Readiness[]> {
  // The HRV windows of the first baseline day begin on the day before it.
  const inputRange = {firstDay: shiftDay(range.firstDay, -BASELINE_DAY_COUNT - 1), lastDay: range.lastDay}
  const [hrv, restingHR, sleepDays] = await Promise.all([
    loadSamples(context, 'hrv', inputRange),
    loadIfGranted(loadSamples(context, 'restingHR', inputRange)),
    loadIfGranted(loadSleepDays(context, inputRange))
  ])
  const series = buildReadinessSeries({
    hrv,
    restingHR: restingHR ?? {samples: [], sourceIds: []},
    mainSleeps: listMainSleeps(sleepDays ?? [])
  })
  return listDays(range)
    .filter(day => day <= context.today)
    .map(day => calculateReadiness(series, day, context.today))
}

export async function loadReadiness(context: HealthContext, day: DayKey): Promise<Readiness> {
  const [readiness] = await loadReadinessHistory(context, toDayRange(day))
  return readiness ?? {status: 'noHrvOnDay', day}
}
