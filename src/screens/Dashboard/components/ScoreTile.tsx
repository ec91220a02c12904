import {StyleSheet} from 'react-native'
import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactElement, ReactNode} from 'react'

import {Card} from '@components/Card'
import {IconTile} from '@components/IconTile'
import {InlineHealthError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'
import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'
import {SPACING} from '@styles/layout'

interface Props<Data> {
  title: string
  query: UseQueryResult<Data>
  skeleton: ReactNode
  /** Set on the error message, which replaces the value. */
  valueTestID: string
  onPress: () => void
  children: (data: Data) => ReactNode
}

/** A dashboard card that shares its row with another one, and loads and fails on its own. */
export function ScoreTile<Data>({title, query, skeleton, valueTestID, onPress, children}: Props<Data>): ReactElement {
  const tileStyle = [styles.tile, !useIsLargeText() && styles.tileInRow]
  const heading = <Text variant="overline">{title}</Text>

  function renderPressableCard(content: ReactNode): ReactElement {
    return (
      <Card onPress={onPress} style={tileStyle}>
        {heading}
        {content}
      </Card>
    )
  }

  return (
    <QueryBoundary
      query={query}
      skeleton={renderPressableCard(skeleton)}
      renderError={(error, onRetry) => (
        <Card style={tileStyle}>
          {heading}
          {getHealthErrorCode(error) === 'notGranted' ? (
            <IconTile icon="lock-outline" color="warning" />
          ) : (
            <IconTile icon="alert-circle-outline" color="danger" />
          )}
          <InlineHealthError error={error} onRetry={onRetry} testID={valueTestID} />
        </Card>
      )}>
      {data => renderPressableCard(children(data))}
    </QueryBoundary>
  )
}

const styles = StyleSheet.create({
  tile: {gap: SPACING.sm, justifyContent: 'space-between', paddingHorizontal: SPACING.md + SPACING.xxs},
  tileInRow: {flex: 1}
})
