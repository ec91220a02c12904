import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {RouteOutline} from '@components/RouteOutline'
import {useScrubPosition, type WorkoutChartState} from '@components/WorkoutChart/useWorkoutChart'
import type {WorkoutDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'

const PADDING = {top: 2, right: 2, bottom: 2, left: 2}

/** Shows the scrub position beside the chart, where the map has scrolled out of view. */
export function RouteThumbnail({drawing, chart}: {drawing: WorkoutDrawing; chart: WorkoutChartState}): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <RouteOutline
        lines={drawing.lines}
        highlightedLines={drawing.highlightedLines}
        cursor={useScrubPosition(chart)}
        padding={PADDING}
        strokeWidth={2}
      />
    </View>
  )
}

const styles = StyleSheet.create({thumbnail: {width: 72, height: 56}})
