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

/** What differs between metrics. The frame around these parts is the same for all. */
interface DetailParts {
  ChartCard: ComponentType<{view: MetricView}>
  /** Follows the source controls. */
  Sections?: ComponentType<{view: MetricView}>
  initialRange: ChartRange
  /** True when the parts have something to offer without data, such as logging a value. */
  hasOwnEmptyState?: boolean
}

export function getDetailParts(type: MetricType): DetailParts {
  if (type === 'weight' || type === 'bodyFat' || type === 'bmi') {
    return {ChartCard: BodyChartCard, Sections: BodySections, initialRange: 'month', hasOwnEmptyState: true}
  }
  switch (METRICS[type].aggregation) {
    case 'sleep':
      return {ChartCard: SleepChartCard, Sections: SleepSections, initialRange: 'week'}
    case 'vital':
      return {ChartCard: MetricChartCard, Sections: VitalSections, initialRange: 'week'}
    case 'cumulative':
      return {ChartCard: MetricChartCard, initialRange: 'week'}
    case 'measurement':
      return {ChartCard: MetricChartCard, initialRange: 'month'}
  }
}
