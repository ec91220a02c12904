import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Badge} from '@components/Badge'
import {ReadoutArea} from '@components/charts/ReadoutArea'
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
  /** A Badge beside the label, or at large text sizes below the caption. */
  badge?: ReactNode
  /** The longest label of a badge that a scrub can show. At large text sizes, its space is kept while there is no `badge`. */
  reservedBadgeLabel?: string
}

/** The header of a chart card. It keeps its height, so that the chart does not move during a scrub. */
export function Readout({label, quantity, caption, badge, reservedBadgeLabel}: Props): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  return (
    <ReadoutArea>
      <View style={styles.labelRow}>
        <Text variant="overline" style={styles.label}>
          {label}
        </Text>
        {!isLargeText && badge}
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
      {isLargeText && badge && <View style={styles.badgeRow}>{badge}</View>}
      {isLargeText && !badge && reservedBadgeLabel && (
        <View aria-hidden style={[styles.badgeRow, styles.invisible]}>
          <Badge label={reservedBadgeLabel} />
        </View>
      )}
    </ReadoutArea>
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
  badgeRow: {alignItems: 'flex-start', marginTop: SPACING.sm},
  invisible: {opacity: 0},
  label: {flexShrink: 1},
  value: {minHeight: TEXT_STYLES.display.lineHeight, justifyContent: 'center'}
})
