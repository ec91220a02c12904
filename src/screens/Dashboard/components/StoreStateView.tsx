import type {ReactElement} from 'react'

import {AccessDeniedView} from '@components/AccessDeniedView'
import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import type {StoreState} from '@queries/dashboard/useStoreState'

function ConnectHint(): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const store = useHealthStoreName()
  return (
    <StateView
      icon="heart-plus-outline"
      title={t('dashboard.empty.title')}
      message={t('dashboard.empty.message', {store})}>
      <Button label={t('dashboard.empty.action', {store})} onPress={openAccessSettings} />
    </StateView>
  )
}

/** Says why the dashboard has nothing to show, and what to do next. */
export function StoreStateView({state}: {state: Exclude<StoreState, 'ready'>}): ReactElement {
  return state === 'denied' ? <AccessDeniedView /> : <ConnectHint />
}
