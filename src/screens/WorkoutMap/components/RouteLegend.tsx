import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import type {RouteColoring} from '@components/WorkoutRouteMap/index.util'
import {getZoneName} from '@components/zoneAppearance'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {useTheme, ZONE_COLORS} from '@styles/theme'

export function RouteLegend({coloredBy}: {coloredBy: RouteColoring['by']}): ReactElement {
  const {t} = useLocalization()
  const {fills} = useTheme()
  const isByZone = coloredBy === 'zone'
  return (
    <View accessible style={styles.legend}>
      <View style={styles.scale}>
        {ZONE_COLORS.map(color => (
          <View key={color} style={[styles.step, {backgroundColor: fills[color]}]} />
        ))}
      </View>
      <View style={styles.labels}>
        <Text variant="bodySmall" color="textSecondary">
          {isByZone ? getZoneName(t, 1) : t('workoutDetail.route.slower')}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {isByZone ? getZoneName(t, ZONE_COLORS.length) : t('workoutDetail.route.faster')}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {gap: SPACING.xs},
  labels: {flexDirection: 'row', justifyContent: 'space-between'},
  scale: {flexDirection: 'row', gap: SPACING.xxs},
  step: {flex: 1, height: 5, borderRadius: RADIUS.full}
})
