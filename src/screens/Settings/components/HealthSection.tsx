import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {getAccessLevel} from '@domain/access/accessLevel'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {useMaxHeartRate} from '@queries/scores/useMaxHeartRate'
import {useAppSelector} from '@store/hooks'

export function HealthSection(): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const {data: accessStatus} = useAccessStatus()
  const {data: maxHeartRate} = useMaxHeartRate()
  const areAlertsEnabled = useAppSelector(state => state.config.stressAlerts)

  return (
    <ListCard>
      <ListRow
        testID="settings-access"
        icon="shield-check-outline"
        color="exercise"
        title={t('settings.access.title')}
        value={accessStatus && t(`settings.access.level.${getAccessLevel(accessStatus)}`)}
        onPress={() => navigation.navigate('HealthAccess')}
      />
      <ListRow
        testID="settings-sources"
        icon="database-outline"
        title={t('sources.title')}
        onPress={() => navigation.navigate('DataSources')}
      />
      <ListRow
        testID="settings-zones"
        icon="heart-pulse"
        color="heart"
        title={t('settings.zones.title')}
        value={maxHeartRate ? t('settings.zones.summary', {bpm: maxHeartRate.bpm}) : undefined}
        onPress={() => navigation.navigate('HeartRateZones')}
      />
      <ListRow
        testID="settings-stress-alerts"
        icon="watch"
        color="energy"
        title={t('widgets.stress.title')}
        value={t(areAlertsEnabled ? 'settings.on' : 'settings.off')}
        onPress={() => navigation.navigate('StressAlerts')}
      />
    </ListCard>
  )
}
