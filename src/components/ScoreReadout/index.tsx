import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {SPACING} from '@styles/layout'
import type {ColorName} from '@styles/palette'

interface Props {
  label: string
  value: string
  caption?: string
  captionColor?: ColorName
  testID?: string
}

/** The compact readout of a score chart. Its rows never wrap, so that the chart does not move during a scrub. */
export function ScoreReadout({label, value, caption, captionColor = 'textMuted', testID}: Props): ReactElement {
  const isLargeText = useIsLargeText()
  return (
    <View accessible testID={testID}>
      <Text variant="overline" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <View style={!isLargeText && styles.row}>
        <Text variant="headlineSmall" isTabular>
          {value}
        </Text>
        <Text variant="bodyMedium" color={captionColor} numberOfLines={1} adjustsFontSizeToFit style={styles.caption}>
          {caption}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm},
  caption: {flexShrink: 1}
})
