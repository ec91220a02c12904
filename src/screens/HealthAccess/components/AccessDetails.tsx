import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {StepsCard} from '@components/StepsCard'
import {StoreUnavailableView} from '@components/StoreUnavailableView'
import type {AccessStatus} from '@data/models/access'
import {getAccessLevel, listSupportedTypes} from '@domain/access/accessLevel'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useRequestAccess} from '@hooks/useRequestAccess'
import {useLocalization} from '@i18n/localization'

import {TypeList} from './TypeList'

const HEALTH_APP_STEPS = ['step1', 'step2', 'step3'] as const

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
        <StepsCard
          title={t('settings.access.steps')}
          steps={HEALTH_APP_STEPS.map(step => t(`settings.access.${step}`))}
        />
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
