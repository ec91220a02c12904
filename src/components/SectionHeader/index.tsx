import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {SPACING} from '@styles/layout'

interface Props {
  title: string
  /** `overline` heads a group of rows, as in Settings. */
  variant?: 'titleMedium' | 'overline'
  hint?: string
  /** Shown at the trailing edge, such as a badge. */
  children?: ReactNode
}

export function SectionHeader({title, variant = 'titleMedium', hint, children}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant={variant} style={styles.text}>
        {title}
      </Text>
      {hint && (
        <Text variant="bodySmall" color="textMuted" style={styles.text}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xxs,
    marginTop: SPACING.md
  },
  text: {flexShrink: 1}
})
