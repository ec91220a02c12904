import {View} from 'react-native'
import Constants from 'expo-constants'
import type {ReactElement} from 'react'

import {Glow} from '@components/Glow'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {Logo} from '@components/Logo'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StatementCard} from '@components/StatementCard'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles, useTheme} from '@styles/theme'

export function AboutScreen({navigation}: ScreenProps<'About'>): ReactElement {
  const styles = useStyles()
  const {colors} = useTheme()
  const {t} = useLocalization()
  return (
    <Screen
      header={<ScreenHeader title={t('settings.about.title')} />}
      backdrop={<Glow color="accent" center={{x: 0.5, y: 0.16}} radius={0.45} />}>
      <View style={styles.hero}>
        <View style={styles.logo}>
          <Logo size={56} color={colors.accent} />
        </View>
        <Text variant="headlineSmall">{t('common.appName')}</Text>
        <Text color="textSecondary" align="center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <StatementCard
        icon="information-outline"
        color="sleep"
        title={t('onboarding.notMedical.title')}
        message={t('settings.about.disclaimer')}
      />
      <ListCard>
        <ListRow
          testID="about-privacy"
          icon="lock-outline"
          title={t('settings.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          testID="about-licenses"
          icon="code-tags"
          color="body"
          title={t('settings.licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
        <ListRow
          icon="tag-outline"
          color="energy"
          title={t('settings.about.version')}
          value={Constants.expoConfig?.version}
        />
      </ListCard>
    </Screen>
  )
}

const useStyles = createStyles(({tints}) => ({
  hero: {alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl},
  logo: {padding: SPACING.lg, marginBottom: SPACING.sm, borderRadius: RADIUS.lg, backgroundColor: tints.accent}
}))
