import {View} from 'react-native'
import type {ReactElement} from 'react'

import {RADIUS} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

const BAR_HALF_WIDTH = 26
const BAR_HEIGHT = 8
const MIN_BAR_WIDTH = 3

/** Grows to the right of a center line for points that are added, and to the left for points that are taken away. */
export function PointsBar({fraction}: {fraction: number}): ReactElement {
  const styles = useStyles()
  const {fills} = useTheme()
  const width = Math.max(Math.abs(fraction) * BAR_HALF_WIDTH, MIN_BAR_WIDTH)
  return (
    <View style={styles.frame}>
      <View style={styles.track} />
      <View style={styles.centerLine} />
      {fraction > 0 && <View style={[styles.bar, styles.positive, {width, backgroundColor: fills.accent}]} />}
      {fraction < 0 && <View style={[styles.bar, styles.negative, {width, backgroundColor: fills.warning}]} />}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  frame: {width: 2 * BAR_HALF_WIDTH, height: 16, alignItems: 'center', justifyContent: 'center'},
  track: {
    position: 'absolute',
    width: '100%',
    height: BAR_HEIGHT,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised
  },
  centerLine: {width: 2, height: '100%', borderRadius: RADIUS.full, backgroundColor: colors.border},
  bar: {position: 'absolute', height: BAR_HEIGHT},
  positive: {left: BAR_HALF_WIDTH, borderTopRightRadius: RADIUS.full, borderBottomRightRadius: RADIUS.full},
  negative: {right: BAR_HALF_WIDTH, borderTopLeftRadius: RADIUS.full, borderBottomLeftRadius: RADIUS.full}
}))
