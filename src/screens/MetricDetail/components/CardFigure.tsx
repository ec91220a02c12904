import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {Quantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

interface Props {
  /** Null says that no data was recorded. */
  quantity: Quantity | null
  caption?: string
  testID: string
}

/** A section card's figure, smaller than the screen's Readout. */
export function CardFigure({quantity, caption, testID}: Props): ReactElement {
  const {t} = useLocalization()
  return (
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
  )
}

const styles = StyleSheet.create({figure: {maxWidth: '100%'}})
