import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {SPACING} from '@styles/layout'

interface Props {
  title: string
  /** `overline` heads a group of rows, as in Settings. `card` is an overline inside a card, without the top margin. */
  variant?: 'titleMedium' | 'overline' | 'card'
  hint?: string
  /** Shown at the trailing edge, such as a badge. */
  children?: ReactNode
}

export function SectionHeader({title, variant = 'titleMedium', hint, children}: Props): ReactElement {
  const isInCard = variant === 'card'
  // A card's hint can change during a scrub, and wrapping only a long one would move the chart.
  const hasHintRow = useIsLargeText() && isInCard
  return (
    <View style={[styles.header, !isInCard && styles.outsideCard]}>
      <Text role="heading" variant={isInCard ? 'overline' : variant} style={styles.text}>
        {title}
      </Text>
      {hint && (
        <Text
          variant="bodySmall"
          color="textMuted"
          isTabular={isInCard}
          style={hasHintRow ? styles.hintRow : styles.text}>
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
    rowGap: SPACING.xxs
  },
  outsideCard: {marginTop: SPACING.md},
  hintRow: {width: '100%'},
  text: {flexShrink: 1}
})
