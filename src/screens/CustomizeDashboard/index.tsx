import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {ListCard} from '@components/ListCard'
import {showNotice} from '@components/Notice/showNotice'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {SwitchRow} from '@components/SwitchRow'
import {type DashboardConfig, DEFAULT_CONFIG} from '@data/models/config'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {useCardOrder} from '@hooks/useCardOrder'
import {useLocalization} from '@i18n/localization'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'

import {RingGoalList} from './components/RingGoalList'
import {StarMetricRow} from './components/StarMetricRow'

function pickDashboardSettings({
  cardOrder,
  hiddenCards,
  starMetric,
  ringGoals
}: DashboardConfig): Partial<DashboardConfig> {
  return {cardOrder, hiddenCards, starMetric, ringGoals}
}

export function CustomizeDashboardScreen(): ReactElement {
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
  const config = useAppSelector(state => state.config)
  const types = useCardOrder()

  function setCardVisibility(type: MetricType, isVisible: boolean): void {
    const otherHiddenCards = config.hiddenCards.filter(hiddenType => hiddenType !== type)
    dispatch(updateConfig({hiddenCards: isVisible ? otherHiddenCards : [...otherHiddenCards, type]}))
  }

  function resetDashboard(): void {
    dispatch(updateConfig(pickDashboardSettings(DEFAULT_CONFIG)))
    showNotice({
      tone: 'success',
      title: t('dashboard.customize.resetDone'),
      action: {label: t('common.undo'), onPress: () => dispatch(updateConfig(pickDashboardSettings(config)))}
    })
  }

  return (
    <Screen header={<ScreenHeader title={t('dashboard.customize.title')} />}>
      <SectionHeader variant="overline" title={t('common.starMetric')} />
      <StarMetricRow types={types} />
      <SectionHeader variant="overline" title={t('dashboard.customize.goals')} />
      <RingGoalList />
      <SectionHeader variant="overline" title={t('dashboard.customize.cards')} />
      <ListCard>
        {types.map(type => (
          <SwitchRow
            key={type}
            testID={`card-switch-${type}`}
            title={t(`common.metric.${type}`)}
            icon={METRICS[type].icon}
            color={METRICS[type].color}
            isOn={!config.hiddenCards.includes(type)}
            onChange={isVisible => setCardVisibility(type, isVisible)}
          />
        ))}
      </ListCard>
      <Button variant="secondary" icon="restore" label={t('dashboard.customize.reset')} onPress={resetDashboard} />
    </Screen>
  )
}
