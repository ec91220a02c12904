import type {ReactElement} from 'react'

import {useScrubPosition, type WorkoutChartState} from '@components/WorkoutChart/useWorkoutChart'
import type {RouteMapProps} from '@service/routeMap/RouteMapProps'
import {useServices} from '@service/services'

import type {WorkoutDrawing} from './useRouteDrawing'

interface Props extends Pick<RouteMapProps, 'padding' | 'isInteractive'> {
  drawing: WorkoutDrawing
  chart: WorkoutChartState
}

/** The route map with a marker that follows the chart's scrub position. It fills its parent. */
export function WorkoutRouteMap({drawing, chart, ...props}: Props): ReactElement {
  const {RouteMap} = useServices()
  return <RouteMap {...drawing} {...props} cursor={useScrubPosition(chart)} />
}
