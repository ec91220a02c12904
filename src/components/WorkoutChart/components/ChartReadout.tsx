import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {SPACING} from '@styles/layout'

import {createReadout, type ReadoutContext} from '../readout'
import {useScrubbedEntry, type WorkoutChartState} from '../useWorkoutChart'

interface Props {
  chart: WorkoutChartState
  context: ReadoutContext
  accessory: ReactNode
}

/** Its caption never wraps, so that the chart does not move during a scrub. */
export function ChartReadout({chart, context, accessory}: Props): ReactElement {
  const isLargeText = useIsLargeText()
  const {quantity, caption} = createReadout(useScrubbedEntry(chart), context)
  const captionText = (
    <Text variant="bodySmall" color="textMuted" isTabular numberOfLines={1} adjustsFontSizeToFit>
      {caption}
    </Text>
  )
  return (
    <View accessible testID="workout-chart-readout">
      <View style={styles.row}>
        <View style={styles.figure}>
          <ValueText quantity={quantity} isTabular />
          {!isLargeText && captionText}
        </View>
        {accessory}
      </View>
      {isLargeText && captionText}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  figure: {flex: 1}
})
