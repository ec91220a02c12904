import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {ACTIVITIES} from '@data/models/activityTable'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

/** The title of a totals card: `Running · 3`. */
export function ActivityCount({totals: {activityType, count}}: {totals: ActivityTotals}): ReactElement {
  const {t, format} = useLocalization()
  const {icon, color} = ACTIVITIES[activityType]
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={16} />
      <Text variant="labelLarge" color={color} style={styles.text}>
        {`${t(`common.activity.${activityType}`)} · `}
        <Text testID={`workout-count-${activityType}`} variant="labelLarge" color={color}>
          {format.number(count)}
        </Text>
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  text: {flexShrink: 1}
})
