import {StyleSheet, useWindowDimensions, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {ReadoutArea} from '@components/charts/ReadoutArea'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {TEXT_STYLES} from '@styles/typography'

const BADGE_HEIGHT = 24
const MAX_BADGE_SCALE = 2

interface Props {
  label: string
  /** Null says that no data was recorded. */
  quantity: Quantity | null
  caption?: string
  /** A Badge beside the label. At large text sizes it has a row of its own, which stays when it is absent. */
  badge?: ReactNode
}

/** The header of a chart card. Its rows keep their height, so that the chart does not move during a scrub. */
export function Readout({label, quantity, caption, badge}: Props): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  const badgeRowHeight = BADGE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_BADGE_SCALE)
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
      {isLargeText && (
        <View testID="badge-row" style={[styles.badgeRow, {minHeight: badgeRowHeight}]}>
          {badge}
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
  badgeRow: {alignItems: 'flex-start', justifyContent: 'flex-end'},
  label: {flexShrink: 1},
  value: {minHeight: TEXT_STYLES.display.lineHeight, justifyContent: 'center'}
})
