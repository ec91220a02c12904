import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {TEXT_STYLES} from '@styles/typography'

const BADGE_HEIGHT = 24

interface Props {
  label: string
  /** Null says that no data was recorded. */
  quantity: Quantity | null
  caption?: string
  /** A Badge beside the label. */
  badge?: ReactNode
}

/** The header of a chart card. Its rows keep their height, so that the chart does not move during a scrub. */
export function Readout({label, quantity, caption, badge}: Props): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  return (
    <View>
      <View style={isLargeText ? styles.labelColumn : styles.labelRow}>
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
        {badge}
      </View>
      <View style={styles.value}>
        {quantity ? (
          <ValueText testID="latest-value" variant="display" quantity={quantity} isTabular />
        ) : (
          <Text testID="latest-value" variant="titleLarge" color="textSecondary">
            {t('common.state.noData')}
          </Text>
        )}
      </View>
      {caption !== undefined && (
        <Text testID="readout-caption" variant="bodyMedium" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: BADGE_HEIGHT
  },
  labelColumn: {alignItems: 'flex-start', gap: SPACING.xs},
  label: {flexShrink: 1},
  value: {minHeight: TEXT_STYLES.display.lineHeight, justifyContent: 'center'}
})
