import {Platform} from 'react-native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {useLocalization} from '@i18n/localization'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {useServices} from '@service/services'

export function DeliveryList(): ReactElement {
  const {t} = useLocalization()
  const {snapshotPublisher} = useServices()
  const {data: isWatchSending} = useHealthQuery(['isWatchSendingAlerts'], () =>
    snapshotPublisher.isWatchSendingAlerts()
  )
  const phone = Platform.OS === 'android' ? 'android' : 'ios'
  return (
    <ListCard>
      <ListRow
        icon={isWatchSending ? 'watch' : 'cellphone'}
        title={t(`widgets.stress.sender.${isWatchSending ? 'watch' : phone}`)}
      />
      <ListRow icon="clock-outline" color="warning" title={t('widgets.stress.delay')} />
    </ListCard>
  )
}
