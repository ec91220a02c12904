import {memo, type ReactElement} from 'react'
import {StyleSheet} from 'react-native'

import {Card} from '@components/Card'
import {HorizontalRow} from '@components/HorizontalRow'
import type {ActivityType} from '@data/models/activityTable'
import type {ActivityTotals} from '@domain/workoutHistory/totals'
import {SPACING} from '@styles/layout'

import {TotalsSummary} from './TotalsSummary'

export const TOTALS_CARD_WIDTH = 164

interface Props {
  totals: ActivityTotals[]
  onSelect?: (activityType: ActivityType) => void
}

/** One card for each type. */
export const TotalsRow = memo(function TotalsRow({totals, onSelect}: Props): ReactElement {
  return (
    <HorizontalRow>
      {totals.map(activityTotals => (
        <Card
          key={activityTotals.activityType}
          testID={`workout-totals-${activityTotals.activityType}`}
          onPress={onSelect && (() => onSelect(activityTotals.activityType))}
          style={styles.card}>
          <TotalsSummary totals={activityTotals} />
        </Card>
      ))}
    </HorizontalRow>
  )
})

const styles = StyleSheet.create({card: {flexGrow: 1, minWidth: TOTALS_CARD_WIDTH, paddingVertical: SPACING.md}})
