import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {InlineHealthError} from '@components/InlineHealthError'
import {Text} from '@components/Text'
import {SPACING} from '@styles/layout'

interface Props {
  title: string
  error: unknown
  onRetry: () => void
}

/** A compact card for one section that failed on a screen whose other sections may have loaded. */
export function CardError({title, error, onRetry}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <Text variant="overline">{title}</Text>
      <InlineHealthError error={error} onRetry={onRetry} />
    </Card>
  )
}

const styles = StyleSheet.create({card: {gap: 0, paddingBottom: SPACING.sm}})
