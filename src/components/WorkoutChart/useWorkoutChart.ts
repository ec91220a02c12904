import {useMemo, useState} from 'react'

import {type ChartSelection, useChartSelection, useSelectedIndex} from '@components/charts/selection'
import type {Coordinate} from '@data/models/route'
import {CHART_TYPES, type ChartType, type WorkoutAnalysis} from '@domain/workouts/analyzeWorkout'
import type {ChartPoint} from '@domain/workouts/chartSeries'
import {getPosition} from '@domain/workouts/track'

/** One x index of the chart. A null value breaks the line. */
export interface ChartEntry {
  timeMs: number
  value: number | null
}

export interface WorkoutChartState {
  analysis: WorkoutAnalysis
  /** The types that were recorded. */
  types: ChartType[]
  /** Undefined when nothing was recorded. */
  type: ChartType | undefined
  selectType: (type: ChartType) => void
  entries: ChartEntry[]
  selection: ChartSelection
}

function listEntries(points: ChartPoint[]): ChartEntry[] {
  return points.flatMap(point => (point.followsGap ? [{timeMs: point.timeMs, value: null}, point] : [point]))
}

/** The chart's type and scrub selection, held above both the chart and the map. A scrub does not render the caller. */
export function useWorkoutChart(analysis: WorkoutAnalysis): WorkoutChartState {
  const [preferredType, selectType] = useState<ChartType>()
  const types = CHART_TYPES.filter(type => analysis.charts[type].length > 0)
  const type = types.find(candidate => candidate === preferredType) ?? types.at(0)
  const entries = useMemo(() => (type ? listEntries(analysis.charts[type]) : []), [analysis, type])
  const selection = useChartSelection(`${type} ${entries.length}`)
  return {analysis, types, type, selectType, entries, selection}
}

/** Renders the caller on each step of a scrub. */
export function useScrubbedEntry({entries, selection}: WorkoutChartState): ChartEntry | undefined {
  const index = useSelectedIndex(selection)
  return index === null ? undefined : entries[index]
}

export function useScrubPosition(chart: WorkoutChartState): Coordinate | undefined {
  const entry = useScrubbedEntry(chart)
  const {route} = chart.analysis
  return entry && route ? getPosition(route.track, entry.timeMs) : undefined
}
