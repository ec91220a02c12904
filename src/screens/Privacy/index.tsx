import type {ReactElement} from 'react'

import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StatementCard} from '@components/StatementCard'
import {useLocalization} from '@i18n/localization'

const STATEMENTS = [
  {name: 'local', icon: 'lock-outline', color: 'accent'},
  {name: 'reads', icon: 'heart-pulse', color: 'heart'},
  {name: 'writes', icon: 'pencil-outline', color: 'body'},
  {name: 'stores', icon: 'database-outline', color: 'sleep'},
  {name: 'shares', icon: 'share-variant-outline', color: 'energy'},
  {name: 'network', icon: 'map-outline', color: 'exercise'},
  {name: 'control', icon: 'shield-check-outline', color: 'accent'}
] as const

/** Health Connect opens this screen as the permission rationale, also before onboarding. */
export function PrivacyScreen(): ReactElement {
  const {t} = useLocalization()
  return (
    <Screen testID="privacy-screen" header={<ScreenHeader title={t('settings.privacy.title')} />}>
      {STATEMENTS.map(({name, ...appearance}) => (
        <StatementCard
          {...appearance}
          key={name}
          title={t(`settings.privacy.${name}.title`)}
          message={t(`settings.privacy.${name}.message`)}
        />
      ))}
    </Screen>
  )
}
