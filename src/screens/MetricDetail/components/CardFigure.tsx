import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

interface Props {
  /** Null says that no data was recorded. */
  quantity: Quantity | null
  caption?: string
  /** Shown at the trailing edge, or below the figure where it does not fit. */
  badge?: ReactNode
  testID: string
}

/** A section card's figure, smaller than the screen's Readout. */
export function CardFigure({quantity, caption, badge, testID}: Props): ReactElement {
  const {t} = useLocalization()
  return (
    <View style={styles.row}>
      <View style={styles.figure}>
        {quantity ? (
          <ValueText testID={testID} quantity={quantity} />
        ) : (
          <Text testID={testID} variant="titleSmall" color="textSecondary">
            {t('common.state.noData')}
          </Text>
        )}
        {caption !== undefined && (
          <Text variant="bodySmall" color="textMuted">
            {caption}
          </Text>
        )}
      </View>
      {badge}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm},
  figure: {maxWidth: '100%'}
})
