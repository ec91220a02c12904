import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {ActivityType} from '@data/models/activityTable'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import {formatTotals} from '../index.util'
import {ActivityCount} from './ActivityCount'
import {HorizontalRow} from './HorizontalRow'

export const TOTALS_CARD_WIDTH = 164

interface Props {
  totals: ActivityTotals[]
  onSelect?: (activityType: ActivityType) => void
}

/** One card for each type, headed by its distance, or by its duration where it has none. */
export function TotalsRow({totals, onSelect}: Props): ReactElement {
  const localization = useLocalization()
  return (
    <HorizontalRow>
      {totals.map(activityTotals => {
        const {activityType} = activityTotals
        const {distance, duration, energy} = formatTotals(activityTotals, localization)
        const [headline, ...details] = [distance, duration, energy].filter(quantity => quantity !== null)
        return (
          <Card
            key={activityType}
            testID={`workout-totals-${activityType}`}
            onPress={onSelect && (() => onSelect(activityType))}
            style={styles.card}>
            <ActivityCount totals={activityTotals} />
            <ValueText quantity={headline} />
            {details.length > 0 && (
              <Text variant="bodySmall" color="textMuted">
                {details.map(joinQuantity).join(' · ')}
              </Text>
            )}
          </Card>
        )
      })}
    </HorizontalRow>
  )
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, minWidth: TOTALS_CARD_WIDTH, gap: SPACING.xxs, paddingVertical: SPACING.md}
})
