import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {RingGoals} from '@data/models/access'
import type {AccentColor} from '@data/models/appearance'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import {formatHour, type HourValue} from '../index.util'

interface Props {
  type: keyof RingGoals
  color: AccentColor
  goal?: number
  total: number | undefined
  hours: HourValue[]
  selection: ChartSelection
}

/** The selected hour, or else the day's total and its share of the goal. */
export function HourlyReadout({type, color, goal, total, hours, selection}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const selectedIndex = useSelectedIndex(selection)
  const hour = selectedIndex === null ? undefined : hours[selectedIndex]
  const value = hour ? hour.value : total
  const goalText = goal && total ? t('dashboard.activity.goalShare', {share: format.percent(total / goal)}) : null
  return (
    <View style={styles.readout}>
      <View>
        <Text role="heading" variant="labelLarge" color={color}>
          {t(`common.ring.${type}`)}
        </Text>
        <ValueText quantity={typeof value === 'number' ? format.metric(type, value) : null} />
      </View>
      <Text variant="bodySmall" color="textMuted">
        {hour ? formatHour(hour, localization) : goalText}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  readout: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md}
})
