import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'

export function NoCardsView(): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  return (
    <StateView icon="eye-off-outline" title={t('dashboard.allHidden.title')} message={t('dashboard.allHidden.message')}>
      <Button
        variant="secondary"
        label={t('dashboard.customize.title')}
        onPress={() => navigation.navigate('CustomizeDashboard')}
      />
    </StateView>
  )
}
