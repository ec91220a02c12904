import {View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Glow} from '@components/Glow'
import {Icon} from '@components/Icon'
import {Logo} from '@components/Logo'
import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useIsPro} from '@hooks/useIsPro'
import {useLocalization} from '@i18n/localization'
import {useAppSelector} from '@store/hooks'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

export function ProCard(): ReactElement {
  const styles = useStyles()
  const {colors} = useTheme()
  const {t} = useLocalization()
  const navigation = useNavigation()
  const isLargeText = useIsLargeText()
  const isPro = useIsPro()
  const plan = useAppSelector(state => state.entitlement.cached.plan)
  return (
    <Card testID="settings-pro" onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      <Glow color="accent" radius={1.3} />
      {!isLargeText && (
        <View style={styles.logo}>
          <Logo size={28} color={colors.accent} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="titleMedium">{t('settings.pro.name')}</Text>
        <Text variant="bodyMedium" color="textSecondary">
          {isPro && plan ? t('settings.pro.plan', {plan: t(`settings.plan.${plan}.name`)}) : t('settings.pro.summary')}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Card>
  )
}

const useStyles = createStyles(({tints}) => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  logo: {padding: SPACING.sm, borderRadius: RADIUS.md, backgroundColor: tints.accent},
  text: {flex: 1}
}))
