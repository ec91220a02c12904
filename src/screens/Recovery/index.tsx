import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Glow} from '@components/Glow'
import {Logo} from '@components/Logo'
import {Screen} from '@components/Screen'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

export function RecoveryScreen({onRestart}: {onRestart: () => void}): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  return (
    <Screen
      backdrop={<Glow color="accent" center={{x: 0.5, y: 0.35}} radius={0.55} />}
      footer={<Button label={t('common.recovery.restart')} onPress={onRestart} />}>
      <View style={styles.content}>
        <Logo size={72} color={colors.accent} />
        <Text role="heading" variant="headlineSmall" align="center">
          {t('common.recovery.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('common.recovery.message')}
        </Text>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.lg}
})
