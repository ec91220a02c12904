import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {type ChartSelection, useSelectedIndex} from '@components/charts/selection'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {RingGoals} from '@data/models/access'
import type {AccentColor} from '@data/models/appearance'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import {formatHour, type HourValue} from '../index.util'

/** In a narrower window, the caption has its own line, so that the chart does not move during a scrub. */
const MIN_ROW_LAYOUT_WIDTH = 320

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
  const isStacked = useIsNarrow(MIN_ROW_LAYOUT_WIDTH)
  const selectedIndex = useSelectedIndex(selection)
  const hour = selectedIndex === null ? undefined : hours[selectedIndex]
  const value = hour ? hour.value : total
  const dayCaption =
    goal && total
      ? t('dashboard.activity.goalShare', {share: format.percent(total / goal)})
      : t('dashboard.activity.total')
  return (
    <View style={!isStacked && styles.row}>
      <View>
        <Text role="heading" variant="labelLarge" color={color}>
          {t(`common.ring.${type}`)}
        </Text>
        <ValueText quantity={typeof value === 'number' ? format.metric(type, value) : null} />
      </View>
      <Text variant="bodySmall" color="textMuted">
        {hour ? formatHour(hour, localization) : dayCaption}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md}
})
