import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

export function ProMark({isOnAccent}: {isOnAccent?: boolean}): ReactElement {
  const {t} = useLocalization()
  const styles = useStyles()
  return (
    <View style={[styles.mark, isOnAccent && styles.invertedMark]}>
      <Text
        variant="labelSmall"
        weight="bold"
        color={isOnAccent ? 'accent' : 'onAccent'}
        maxFontSizeMultiplier={1.4}
        style={styles.label}>
        {t('common.pro')}
      </Text>
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  mark: {backgroundColor: colors.accent, borderRadius: RADIUS.xs, paddingHorizontal: SPACING.xs},
  invertedMark: {backgroundColor: colors.onAccent},
  label: {fontSize: 10}
}))
