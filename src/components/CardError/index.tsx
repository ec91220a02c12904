import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {InlineHealthError} from '@components/InlineHealthError'
import {SectionHeader} from '@components/SectionHeader'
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
      <SectionHeader variant="card" title={title} />
      <InlineHealthError error={error} onRetry={onRetry} />
    </Card>
  )
}

const styles = StyleSheet.create({card: {gap: 0, paddingBottom: SPACING.sm}})
