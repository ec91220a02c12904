import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

const SWATCH_SIZE = 10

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
  const isStacked = useIsLargeText()
  return (
    <View accessible style={!isStacked && styles.row}>
      <View style={[styles.row, !isStacked && styles.label]}>
        <View style={[styles.swatch, {backgroundColor: color}]} />
        <Text variant="bodyMedium" color="textSecondary" style={styles.label}>
          {label}
          {detail !== undefined && <Text variant="bodyMedium" color="textMuted">{`  ${detail}`}</Text>}
        </Text>
      </View>
      <ValueText
        testID={testID}
        variant="titleSmall"
        quantity={format.duration(minutes)}
        isTabular
        style={isStacked && styles.stackedValue}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  swatch: {width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: 3},
  label: {flex: 1},
  stackedValue: {marginLeft: SWATCH_SIZE + SPACING.sm}
})
