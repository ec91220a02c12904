import {StyleSheet, View} from 'react-native'
import {range} from 'd3-array'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {HorizontalRow} from '@components/HorizontalRow'
import {ListCard} from '@components/ListCard'
import {Skeleton} from '@components/Skeleton'
import {SPACING} from '@styles/layout'

import {TOTALS_CARD_WIDTH} from './TotalsRow'

export function TotalsSkeleton(): ReactElement {
  return (
    <HorizontalRow>
      {range(3).map(index => (
        <Card key={index} style={styles.totals}>
          <Skeleton width={84} height={14} />
          <Skeleton width={104} height={24} />
          <Skeleton width={124} height={14} />
        </Card>
      ))}
    </HorizontalRow>
  )
}

export function RowsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={104} height={14} />
      <ListCard>
        {range(6).map(index => (
          <View key={index} style={styles.row}>
            <Skeleton width={36} height={36} />
            <View style={styles.text}>
              <Skeleton width="55%" height={16} />
              <Skeleton width="40%" height={12} />
            </View>
            <Skeleton width={64} height={18} />
          </View>
        ))}
      </ListCard>
    </>
  )
}

const styles = StyleSheet.create({
  totals: {width: TOTALS_CARD_WIDTH, gap: SPACING.sm, paddingVertical: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  text: {flex: 1, gap: 6}
})
