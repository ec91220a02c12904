import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

interface Props {
  label: string
  color: string
  /** A share or a time span. */
  detail?: string
  minutes: number
  testID?: string
}

export function DurationRow({label, color, detail, minutes, testID}: Props): ReactElement {
  const {format} = useLocalization()
  return (
    <View accessible style={styles.row}>
      <View style={[styles.swatch, {backgroundColor: color}]} />
      <Text variant="bodyMedium" color="textSecondary" style={styles.label}>
        {label}
        {detail !== undefined && <Text variant="bodyMedium" color="textMuted">{`  ${detail}`}</Text>}
      </Text>
      <ValueText testID={testID} variant="titleSmall" quantity={format.duration(minutes)} isTabular />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  swatch: {width: 10, height: 10, borderRadius: 3},
  label: {flex: 1}
})
