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
      <Text variant="bodySmall" color="textSecondary">
        {isByZone ? getZoneName(t, 1) : t('workoutDetail.route.slower')}
      </Text>
      <View style={styles.scale}>
        {ZONE_COLORS.map(color => (
          <View key={color} style={[styles.step, {backgroundColor: fills[color]}]} />
        ))}
      </View>
      <Text variant="bodySmall" color="textSecondary">
        {isByZone ? getZoneName(t, ZONE_COLORS.length) : t('workoutDetail.route.faster')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  legend: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  scale: {flex: 1, flexDirection: 'row', gap: SPACING.xxs},
  step: {flex: 1, height: 5, borderRadius: RADIUS.full}
})
