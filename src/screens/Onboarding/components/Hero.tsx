import {StyleSheet, useWindowDimensions, View} from 'react-native'
import type {ReactElement} from 'react'

import {ActivityRings} from '@components/ActivityRings'
import {Logo} from '@components/Logo'
import {Text} from '@components/Text'
import {clamp} from '@domain/statistics/clamp'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

const EMBLEM_SIZE_LIMITS = {min: 80, max: 184}
/** The height of the screen's texts and buttons at the default text size. The emblem takes what they leave. */
const RESERVED_HEIGHT = 540

export function Hero(): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const {height, fontScale} = useWindowDimensions()
  const emblemSize = clamp(height - RESERVED_HEIGHT * fontScale, EMBLEM_SIZE_LIMITS.min, EMBLEM_SIZE_LIMITS.max)
  return (
    <View style={styles.hero}>
      <View style={styles.emblem}>
        <ActivityRings
          size={emblemSize}
          thickness={0.07}
          fractions={[0.78, 0.6, 0.86]}
          colors={['accent', 'body', 'sleep']}
        />
        <View style={styles.logo}>
          <Logo size={emblemSize * 0.3} color={colors.textPrimary} />
        </View>
      </View>
      <Text role="heading" variant="headlineLarge">
        {t('common.appName')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('onboarding.tagline')}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs, paddingVertical: SPACING.md},
  emblem: {marginBottom: SPACING.lg},
  logo: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'}
})
