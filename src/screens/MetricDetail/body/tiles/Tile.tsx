import {StyleSheet, View} from 'react-native'
import {StackActions, useNavigation} from '@react-navigation/native'
import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactElement, ReactNode} from 'react'

import {Card} from '@components/Card'
import {getErrorTitle} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {SPACING} from '@styles/layout'

interface Props<Data> {
  type: MetricType
  day: DayKey
  query: UseQueryResult<Data>
  children: (data: Data) => ReactNode
}

export function TileMessage({message}: {message: string}): ReactElement {
  return (
    <Text variant="bodyMedium" color="textSecondary">
      {message}
    </Text>
  )
}

/** A half-width card that opens the detail of `type`, where a failed read can be retried. */
export function Tile<Data>({type, day, query, children}: Props<Data>): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const params = day === useToday() ? {type} : {type, day}

  return (
    <Card
      testID={`tile-${type}`}
      style={[styles.tile, !isLargeText && styles.halfWidth]}
      onPress={() => navigation.dispatch(StackActions.push('MetricDetail', params))}>
      <Text variant="overline">{t(`common.metric.${type}`)}</Text>
      <View style={styles.content}>
        <QueryBoundary
          query={query}
          skeleton={<Skeleton height={74} />}
          renderError={error => <TileMessage message={getErrorTitle(error, t)} />}>
          {children}
        </QueryBoundary>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  tile: {gap: SPACING.xs},
  halfWidth: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'space-between', gap: SPACING.sm}
})
