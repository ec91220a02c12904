import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {SectionHeader} from '@components/SectionHeader'
import {StateView} from '@components/StateView'
import {StoreUnavailableView} from '@components/StoreUnavailableView'
import type {AccessStatus} from '@data/models/access'
import {getAccessLevel, listSupportedTypes} from '@domain/access/accessLevel'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useRequestAccess} from '@hooks/useRequestAccess'
import {useLocalization} from '@i18n/localization'

import {TypeList} from './TypeList'

const HEALTH_APP_STEPS = [
  {name: 'step1', icon: 'account-circle-outline'},
  {name: 'step2', icon: 'apps'},
  {name: 'step3', icon: 'toggle-switch-outline'}
] as const

export function AccessDetails({status}: {status: AccessStatus}): ReactElement {
  const {t} = useLocalization()
  const {requestAccess, isPending} = useRequestAccess()
  const openAccessSettings = useOpenAccessSettings()
  if (status.availability !== 'available') return <StoreUnavailableView availability={status.availability} />

  const store = t(`common.healthStore.${status.platform}`)
  const level = getAccessLevel(status)
  const isConnected = level === 'connected'
  const isHealthKit = status.platform === 'healthKit'
  // HealthKit shows its sheet once per type, and `openAccessSettings` covers the types that were never requested.
  const canAskAgain = !isConnected && !isHealthKit

  return (
    <>
      <StateView
        testID="access-status"
        icon={isConnected ? 'shield-check-outline' : 'shield-alert-outline'}
        color={isConnected ? 'accent' : 'warning'}
        title={
          level === 'denied'
            ? t('common.state.notGranted')
            : t(`settings.access.${isConnected ? 'connected' : 'partial'}`, {store})
        }
        message={t(isConnected ? 'settings.access.connectedDetail' : 'settings.access.missingDetail', {store})}>
        {canAskAgain && <Button label={t('settings.access.askAgain')} isBusy={isPending} onPress={requestAccess} />}
        <Button
          variant={isConnected || canAskAgain ? 'secondary' : 'primary'}
          label={t('common.openSettings')}
          onPress={openAccessSettings}
        />
      </StateView>
      {isHealthKit && (
        <>
          <SectionHeader variant="overline" title={t('settings.access.steps')} />
          <ListCard>
            {HEALTH_APP_STEPS.map(({name, icon}) => (
              <ListRow key={name} icon={icon} title={t(`settings.access.${name}`)} />
            ))}
          </ListCard>
        </>
      )}
      <TypeList
        testID="denied-reads"
        isDenied
        title={t('settings.access.deniedReads')}
        types={status.deniedReadTypes}
      />
      <TypeList
        testID="denied-writes"
        isDenied
        title={t('settings.access.deniedWrites')}
        types={status.deniedWriteTypes}
      />
      <TypeList
        testID="readable-types"
        title={t(isHealthKit ? 'settings.access.requestedReads' : 'settings.access.grantedReads')}
        caption={isHealthKit ? t('settings.access.hiddenDenials') : undefined}
        types={listSupportedTypes(status).filter(type => !status.deniedReadTypes.includes(type))}
      />
      <TypeList testID="unsupported-types" title={t('settings.access.unsupported')} types={status.unsupportedTypes} />
    </>
  )
}
