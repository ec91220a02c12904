import type {ChartLayer, Series} from '@components/charts/types'
import {getZoneFill} from '@components/zoneAppearance'
import {SECOND_MS} from '@data/models/time'
import {getZoneLowerBounds} from '@domain/trainingLoad/zones'
import {interpolate} from '@domain/workouts/interpolate'
import type {Split} from '@domain/workouts/splits'
import type {Theme} from '@styles/theme'

import {CHART_DEFINITIONS} from './chartDefinitions'
import type {ReadoutContext} from './readout'
import type {ChartEntry} from './useWorkoutChart'

interface LayerInputs {
  entries: ChartEntry[]
  /** The entries' values in the axis's unit. */
  values: Series
  highlightedSplit: Split | undefined
  theme: Theme
}

/** The elevation backdrop, the highlighted split and the line. */
export function createLayers(
  {type, analysis: {elevation}, maxHR}: ReadoutContext,
  {entries, values, highlightedSplit, theme}: LayerInputs
): ChartLayer[] {
  const layers: ChartLayer[] = []
  if (elevation && type !== 'elevation') {
    const altitudesM = entries.map(({timeMs}) => interpolate(elevation.timesMs, elevation.altitudesM, timeMs))
    layers.push({kind: 'backdrop', values: altitudesM, color: theme.colors.textMuted})
  }
  if (highlightedSplit) {
    const interval = {start: highlightedSplit.startMs / SECOND_MS, end: highlightedSplit.endMs / SECOND_MS}
    layers.push({kind: 'intervals', intervals: [interval], color: theme.colors.textPrimary})
  }
  if (type === 'heartRate' && maxHR !== undefined) {
    const thresholds = getZoneLowerBounds(maxHR).map((from, index) => ({from, color: getZoneFill(theme, index + 1)}))
    layers.push({kind: 'line', values, color: getZoneFill(theme, 0), thresholds})
  } else {
    layers.push({
      kind: 'line',
      values,
      color: theme.fills[CHART_DEFINITIONS[type].color],
      hasArea: type === 'elevation'
    })
  }
  return layers
}
