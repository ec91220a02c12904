import type {ReactElement} from 'react'

import {BackgroundAccessNotice} from '@components/BackgroundAccessNotice'
import {Button} from '@components/Button'
import {Disclaimer} from '@components/Disclaimer'
import {ListCard} from '@components/ListCard'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {StateView} from '@components/StateView'
import {SwitchRow} from '@components/SwitchRow'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useServices} from '@service/services'
import {useAppSelector} from '@store/hooks'

import {ConditionList} from './components/ConditionList'
import {DeliveryList} from './components/DeliveryList'
import {ThresholdsCard} from './components/ThresholdsCard'
import {useAlertToggle} from './hooks/useAlertToggle'

export function StressAlertsScreen(): ReactElement {
  const {t, format} = useLocalization()
  const {notifications} = useServices()
  const today = useToday()
  const {isOn, areNotificationsRefused, setIsOn} = useAlertToggle()
  const lastAlert = useAppSelector(state => state.stressAlerts.lastAlert)
  const lastAlertTime = lastAlert && format.dayAndTime(lastAlert.time, today)

  return (
    <Screen header={<ScreenHeader title={t('widgets.stress.title')} />}>
      <Text color="textSecondary">{t('widgets.stress.intro')}</Text>
      <ListCard>
        <SwitchRow
          testID="stress-alerts-switch"
          icon="bell-outline"
          color="heart"
          title={t('widgets.stress.toggle')}
          subtitle={lastAlertTime && t('widgets.stress.lastAlert', {time: lastAlertTime})}
          isOn={isOn}
          onChange={setIsOn}
        />
      </ListCard>
      {areNotificationsRefused && (
        <StateView
          icon="bell-off-outline"
          color="warning"
          title={t('widgets.stress.notificationsRefused.title')}
          message={t('widgets.stress.notificationsRefused.message')}>
          <Button variant="secondary" label={t('common.openSettings')} onPress={() => notifications.openSettings()} />
        </StateView>
      )}
      {isOn && <BackgroundAccessNotice message={t('widgets.stress.backgroundRefused')} />}

      <SectionHeader variant="overline" title={t('widgets.stress.thresholds')} />
      <ThresholdsCard />
      <SectionHeader variant="overline" title={t('widgets.stress.conditions')} />
      <ConditionList />
      <SectionHeader variant="overline" title={t('widgets.stress.delivery')} />
      <DeliveryList />
      <Disclaimer />
    </Screen>
  )
}
