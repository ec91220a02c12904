import type {ReactElement} from 'react'

import {Screen} from '@components/Screen'
import {TabHeader} from '@components/TabHeader'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'

export function DashboardScreen(): ReactElement {
  const {t} = useLocalization()
  return (
    <Screen header={<TabHeader title={t('common.today')} />}>
      <Text>{t('common.disclaimer')}</Text>
    </Screen>
  )
}
