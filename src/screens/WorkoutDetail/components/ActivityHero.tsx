import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Glow} from '@components/Glow'
import {IconTile} from '@components/IconTile'
import {ACTIVITIES, type ActivityType} from '@data/models/activityTable'
import {SCREEN_MARGIN} from '@styles/layout'

const HEADER_CLEARANCE = 76
const GLOW_HEIGHT = 380

/** Replaces the map for a workout without a route. */
export function ActivityHero({activityType}: {activityType: ActivityType}): ReactElement {
  const {top} = useSafeAreaInsets()
  const {icon, color} = ACTIVITIES[activityType]
  return (
    <View style={[styles.hero, {paddingTop: top + HEADER_CLEARANCE}]}>
      <View style={styles.glow}>
        <Glow color={color} center={{x: 0.85, y: 0}} radius={0.95} />
      </View>
      <IconTile icon={icon} color={color} size={64} />
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {paddingHorizontal: SCREEN_MARGIN},
  glow: {position: 'absolute', top: 0, left: 0, right: 0, height: GLOW_HEIGHT, pointerEvents: 'none'}
})
