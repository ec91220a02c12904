import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

/** The not-medical notice at the bottom of a screen. */
export function Disclaimer(): ReactElement {
  const {t} = useLocalization()
  return (
    <Text variant="bodySmall" color="textMuted" align="center" style={styles.text}>
      {t('common.disclaimer')}
    </Text>
  )
}

const styles = StyleSheet.create({text: {paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg}})
