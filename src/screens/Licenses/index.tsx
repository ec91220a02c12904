import type {ReactElement} from 'react'

import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'

import {LicenseCard} from './LicenseCard'
import licenseGroups from './licenses.json'

export function LicensesScreen(): ReactElement {
  const {t} = useLocalization()
  return (
    <Screen header={<ScreenHeader title={t('settings.licenses.title')} />}>
      <Text color="textSecondary">{t('settings.licenses.introduction')}</Text>
      {licenseGroups.map(group => (
        <LicenseCard key={group.id} {...group} />
      ))}
    </Screen>
  )
}
