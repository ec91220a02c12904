import type {ComponentType} from 'react'

import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import type {ChartRange} from '@data/models/time'

import {BodyChartCard} from './body/BodyChartCard'
import {BodySections} from './body/BodySections'
import {MetricChartCard} from './generic/MetricChartCard'
import type {MetricView} from './metricView'
import {SleepChartCard} from './sleep/SleepChartCard'
import {SleepSections} from './sleep/SleepSections'
import {VitalSections} from './vitals/VitalSections'

/** What differs between metrics. The frame round these parts is the same for all. */
interface DetailParts {
  ChartCard: ComponentType<{view: MetricView}>
  /** Follows the source controls. */
  Sections?: ComponentType<{view: MetricView}>
  initialRange: ChartRange
}

export function getDetailParts(type: MetricType): DetailParts {
  if (type === 'sleep') return {ChartCard: SleepChartCard, Sections: SleepSections, initialRange: 'week'}
  if (type === 'weight' || type === 'bodyFat' || type === 'bmi')
    return {ChartCard: BodyChartCard, Sections: BodySections, initialRange: 'month'}
  if (METRICS[type].aggregation === 'vital')
    return {ChartCard: MetricChartCard, Sections: VitalSections, initialRange: 'week'}
  return {ChartCard: MetricChartCard, initialRange: METRICS[type].aggregation === 'measurement' ? 'month' : 'week'}
}
