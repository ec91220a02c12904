import {type ReactElement, useMemo} from 'react'
import {StyleSheet, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Icon} from '@components/Icon'
import {Touchable} from '@components/Touchable'
import type {WorkoutChartState} from '@components/WorkoutChart/useWorkoutChart'
import {WorkoutRouteMap} from '@components/WorkoutRouteMap'
import type {WorkoutDrawing} from '@components/WorkoutRouteMap/useRouteDrawing'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SCREEN_MARGIN, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

const MAP_HEIGHT = 300
const HEADER_CLEARANCE = 60
const SIDE_PADDING = 52

interface Props {
  drawing: WorkoutDrawing
  chart: WorkoutChartState
  onPress: () => void
}

export function MapHero({drawing, chart, onPress}: Props): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const {top} = useSafeAreaInsets()
  const padding = useMemo(
    () => ({top: top + HEADER_CLEARANCE, right: SIDE_PADDING, bottom: SPACING.xxxl, left: SIDE_PADDING}),
    [top]
  )
  return (
    <Touchable
      testID="route-map"
      aria-label={t('workoutDetail.route.open')}
      onPress={onPress}
      style={[styles.hero, {height: top + MAP_HEIGHT}]}>
      <View style={styles.map}>
        <WorkoutRouteMap drawing={drawing} chart={chart} padding={padding} />
      </View>
      <View style={styles.expandIcon}>
        <Icon name="arrow-expand" size={16} color="textSecondary" />
      </View>
    </Touchable>
  )
}

const useStyles = createStyles(({colors}) => ({
  hero: {
    backgroundColor: colors.surface,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    overflow: 'hidden'
  },
  map: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  // Clear of the map's attribution along the bottom edge.
  expandIcon: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SPACING.xxl,
    padding: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background
  }
}))
