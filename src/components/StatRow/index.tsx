import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import type {Quantity} from '@i18n/format/quantity'
import {SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export interface Stat {
  label: string
  /** Null shows a dash. */
  quantity: Quantity | null
  testID?: string
}

interface Props {
  stats: Stat[]
  variant?: 'titleMedium' | 'headlineSmall'
}

/** A card's footer: up to three labelled figures between vertical rules. */
export function StatRow({stats, variant = 'titleMedium'}: Props): ReactElement {
  const styles = useStyles()
  const isStacked = useIsLargeText()
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {stats.map(({label, quantity, testID}, index) => (
        <View key={label} accessible style={!isStacked && [styles.cell, index > 0 && styles.laterCell]}>
          <Text variant="overline">{label}</Text>
          <ValueText testID={testID} quantity={quantity} variant={variant} />
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: SPACING.sm},
  column: {gap: SPACING.md},
  cell: {flexGrow: 1, flexShrink: 1, gap: SPACING.xxs, justifyContent: 'space-between'},
  laterCell: {borderLeftWidth: 1, borderLeftColor: colors.border, paddingLeft: SPACING.md}
}))
