import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {useIsLargeText} from '@hooks/useIsLargeText'
import {SPACING} from '@styles/layout'

import type {MetricView} from '../../metricView'
import {BmiTile} from './BmiTile'
import {TrendTile} from './TrendTile'

/** Tiles for the two body metrics that the screen is not about. */
export function RelatedTiles({view: {type, day, today}}: {view: MetricView}): ReactElement {
  return (
    <View style={useIsLargeText() ? styles.column : styles.row}>
      {type !== 'weight' && <TrendTile type="weight" day={day} today={today} />}
      {type !== 'bodyFat' && <TrendTile type="bodyFat" day={day} today={today} />}
      {type !== 'bmi' && <BmiTile day={day} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.md},
  column: {gap: SPACING.md}
})
