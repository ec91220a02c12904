import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Glow} from '@components/Glow'
import {Screen} from '@components/Screen'
import {StoreUnavailableView} from '@components/StoreUnavailableView'
import {useRequestAccess} from '@hooks/useRequestAccess'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useAppDispatch} from '@store/hooks'
import {updateProfile} from '@store/profileSlice'

import {Hero} from './components/Hero'
import {Statements} from './components/Statements'

export function OnboardingScreen({navigation}: ScreenProps<'Onboarding'>): ReactElement {
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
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
      <Hero />
      {availability === 'available' ? <Statements /> : <StoreUnavailableView availability={availability} />}
    </Screen>
  )
}
