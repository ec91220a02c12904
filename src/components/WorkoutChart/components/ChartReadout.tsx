import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'

import {createReadout, type ReadoutContext} from '../readout'
import {useScrubbedEntry, type WorkoutChartState} from '../useWorkoutChart'

export function ChartReadout({chart, context}: {chart: WorkoutChartState; context: ReadoutContext}): ReactElement {
  const {quantity, caption} = createReadout(useScrubbedEntry(chart), context)
  return (
    <View accessible testID="workout-chart-readout" style={styles.readout}>
      <ValueText quantity={quantity} isTabular />
      <Text variant="bodySmall" color="textMuted" isTabular>
        {caption}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({readout: {flex: 1}})
