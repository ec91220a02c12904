import {View} from 'react-native'
import type {ReactElement} from 'react'

import {ActivityRings} from '@components/ActivityRings'
import {Button} from '@components/Button'
import {Glow} from '@components/Glow'
import {IconTile} from '@components/IconTile'
import {Logo} from '@components/Logo'
import {MessageText} from '@components/MessageText'
import {Screen} from '@components/Screen'
import {StoreUnavailableView} from '@components/StoreUnavailableView'
import {Text} from '@components/Text'
import {useRequestAccess} from '@hooks/useRequestAccess'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useAppDispatch} from '@store/hooks'
import {updateProfile} from '@store/profileSlice'
import {useTheme} from '@styles/theme'

import {styles, useEmblemSize} from './index.styled'

const STATEMENTS = [
  {name: 'privacy', icon: 'lock-outline', color: 'accent'},
  {name: 'writes', icon: 'pencil-outline', color: 'body'},
  {name: 'notMedical', icon: 'information-outline', color: 'sleep'}
] as const

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const dispatch = useAppDispatch()
  const emblemSize = useEmblemSize()
  const availability = useAccessStatus().data?.availability ?? 'available'
  const {requestAccess, isPending} = useRequestAccess(() => dispatch(updateProfile({hasCompletedOnboarding: true})))

  return (
    <Screen
      backdrop={<Glow color="accent" center={{x: 0.5, y: 0.22}} radius={0.6} />}
      footer={
        <>
          {availability === 'available' && (
            <Button label={t('onboarding.connect')} isBusy={isPending} onPress={requestAccess} />
          )}
          <Button variant="plain" label={t('onboarding.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
        </>
      }>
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
      {availability === 'available' ? (
        <View style={styles.statements}>
          {STATEMENTS.map(({name, icon, color}) => (
            <View key={name} accessible style={styles.statement}>
              <IconTile icon={icon} color={color} size={44} />
              <MessageText
                title={t(`onboarding.${name}.title`)}
                message={t(`onboarding.${name}.message`)}
                style={styles.statementText}
              />
            </View>
          ))}
        </View>
      ) : (
        <StoreUnavailableView availability={availability} />
      )}
    </Screen>
  )
}
