import {StyleSheet, View} from 'react-native'
import {range} from 'd3-array'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {Skeleton} from '@components/Skeleton'
import {SPACING} from '@styles/layout'

export function EntryListSkeleton({rowCount}: {rowCount: number}): ReactElement {
  return (
    <ListCard>
      {range(rowCount).map(index => (
        <View key={index} style={styles.row}>
          <Skeleton width={72} height={18} />
          <Skeleton width={160} height={14} />
        </View>
      ))}
    </ListCard>
  )
}

const styles = StyleSheet.create({row: {gap: 6, paddingVertical: SPACING.md}})
