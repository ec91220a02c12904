import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {ACTIVITIES} from '@data/models/activityTable'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

interface Props {
  totals: ActivityTotals
  variant?: 'headlineSmall' | 'headlineLarge'
}

/** A type's count and totals, headed by its distance, or by its duration where it has none. */
export function TotalsSummary({totals, variant}: Props): ReactElement {
  const {activityType, count, durationS, distanceM, energyKcal} = totals
  const {t, format} = useLocalization()
  const separator = useIsLargeText() ? '\n' : ' · '
  const {icon, color} = ACTIVITIES[activityType]
  const [headline, ...details] = [
    distanceM ? format.distance(distanceM, activityType) : null,
    format.duration(durationS / 60),
    energyKcal ? format.metric('activeEnergy', energyKcal) : null
  ].filter(quantity => quantity !== null)

  return (
    <View style={styles.summary}>
      <View style={styles.titleRow}>
        <Icon name={icon} color={color} size={16} />
        <Text variant="labelLarge" color={color} style={styles.title}>
          {`${t(`common.activity.${activityType}`)} · `}
          <Text testID={`workout-count-${activityType}`} variant="labelLarge" color={color}>
            {format.number(count)}
          </Text>
        </Text>
      </View>
      <ValueText quantity={headline} variant={variant} />
      {details.length > 0 && (
        <Text variant="bodySmall" color="textMuted">
          {details.map(joinQuantity).join(separator)}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xxs},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  title: {flexShrink: 1}
})
