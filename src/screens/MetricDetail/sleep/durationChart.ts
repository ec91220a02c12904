import type {LegendItem} from '@components/charts/Legend'
import {convertSeries} from '@components/charts/metricAxis'
import type {ChartLayer} from '@components/charts/types'
import type {ValueRange} from '@data/models/sample'
import type {SleepDuration} from '@domain/sleep/sleepDurations'
import type {Localization} from '@i18n/localization'
import type {Theme} from '@styles/theme'

import {createUsualRangeLayer, createUsualRangeLegend} from '../usualRange'

const LONG_SLEEP_MIN = 11 * 60

interface DurationChartInput {
  /** One entry per bucket. */
  durations: (SleepDuration | null)[]
  highlightedIndex: number | null
  usualRange?: ValueRange
  localization: Localization
  theme: Theme
}

function getBarColors({fills, colors}: Theme): Record<SleepDuration['kind'], string> {
  return {asleep: fills.sleep, shortSleep: fills.body, inBed: colors.textMuted}
}

/** In hours, with a grid line at the need of 8 hours. */
export function listDurationTicks(durations: DurationChartInput['durations']): number[] {
  const hasLongSleep = durations.some(duration => duration && duration.minutes + duration.napMin > LONG_SLEEP_MIN)
  return hasLongSleep ? [0, 4, 8, 12] : [0, 4, 8]
}

export function createDurationLayers(input: DurationChartInput): ChartLayer[] {
  const {durations, highlightedIndex, usualRange, localization, theme} = input
  const barColors = getBarColors(theme)
  const minutes = durations.map(duration => duration?.minutes ?? null)
  const napMinutes = durations.map(duration => duration?.napMin || null)
  const bars: ChartLayer = {
    kind: 'bars',
    values: convertSeries('sleep', minutes, localization),
    color: durations.map(duration => barColors[duration?.kind ?? 'asleep']),
    stacked: {values: convertSeries('sleep', napMinutes, localization), color: barColors.shortSleep},
    highlightedIndex
  }
  return usualRange ? [createUsualRangeLayer('sleep', usualRange, barColors.asleep, localization), bars] : [bars]
}

/** Names only what the chart holds. */
export function listDurationLegend({durations, usualRange, localization, theme}: DurationChartInput): LegendItem[] {
  const {t} = localization
  const barColors = getBarColors(theme)
  const hasKind = (kind: SleepDuration['kind']): boolean => durations.some(duration => duration?.kind === kind)
  const items: LegendItem[] = []

  if (usualRange) items.push(createUsualRangeLegend('sleep', usualRange, barColors.asleep, localization))
  if (hasKind('shortSleep') || durations.some(duration => duration?.napMin)) {
    const label = t(hasKind('shortSleep') ? 'sleep.duration.napsAndShortSleep' : 'sleep.duration.naps')
    items.push({label, color: barColors.shortSleep, shape: 'bar'})
  }
  if (hasKind('inBed')) items.push({label: t('sleep.duration.inBed'), color: barColors.inBed, shape: 'bar'})
  return items
}
