import {type ReactElement, useMemo} from 'react'
import {View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StateView} from '@components/StateView'
import {WorkoutChart} from '@components/WorkoutChart'
import {useWorkoutChart} from '@components/WorkoutChart/useWorkoutChart'
import {WorkoutRouteMap} from '@components/WorkoutRouteMap'
import {useRouteDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'
import {useLocalization} from '@i18n/localization'
import type {WorkoutDetails} from '@queries/workoutDetail/loadWorkoutDetails'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {RouteLegend} from './RouteLegend'

const CHART_HEIGHT = 110
const HEADER_CLEARANCE = 76
const ROUTE_MARGIN = 36

/** The map above the chart. The route is colored by speed while the speed chart is selected, else by zone. */
export function MapContent({details: {workout, analysis}}: {details: WorkoutDetails}): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const {top, bottom} = useSafeAreaInsets()
  const chart = useWorkoutChart(analysis)
  const {drawing, coloredBy} = useRouteDrawing(analysis, {prefersSpeed: chart.type === 'speed'})
  const padding = useMemo(
    () => ({top: top + HEADER_CLEARANCE, right: ROUTE_MARGIN, bottom: ROUTE_MARGIN, left: ROUTE_MARGIN}),
    [top]
  )

  if (!drawing) {
    return (
      <Screen header={<ScreenHeader title={t('workoutDetail.route.title')} />}>
        <StateView
          icon="map-marker-off-outline"
          title={t('workoutDetail.route.noneTitle')}
          message={t('workoutDetail.route.noneMessage')}
        />
      </Screen>
    )
  }

  return (
    <View style={styles.screen}>
      <View style={[styles.header, {top}]}>
        <ScreenHeader isOverMap />
      </View>
      <View testID="full-screen-map" style={styles.map}>
        <WorkoutRouteMap drawing={drawing} chart={chart} padding={padding} isInteractive />
      </View>
      <View style={[styles.panel, {paddingBottom: Math.max(bottom, SPACING.lg)}]}>
        <RouteLegend coloredBy={coloredBy} />
        <WorkoutChart chart={chart} activityType={workout.activityType} height={CHART_HEIGHT} />
      </View>
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {position: 'absolute', left: 0, zIndex: 1},
  map: {flex: 1, backgroundColor: colors.surface, overflow: 'hidden'},
  panel: {gap: SPACING.sm, paddingTop: SPACING.md, paddingHorizontal: SCREEN_MARGIN}
}))
