import {View} from 'react-native'
import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Skeleton} from '@components/Skeleton'
import {StateView} from '@components/StateView'
import type {PlanId} from '@data/models/entitlement'
import {useLocalization} from '@i18n/localization'
import type {Plan} from '@service/billing/Billing'
import {RADIUS} from '@styles/layout'

import {PLAN_HEIGHT, useStyles} from '../index.styled'
import {PlanOption} from './PlanOption'

const SKELETON_COUNT = 4

interface Props {
  query: UseQueryResult<Plan[]>
  selectedId?: PlanId
  isDisabled: boolean
  onSelect: (planId: PlanId) => void
}

export function PlanList({query, selectedId, isDisabled, onSelect}: Props): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()

  if (query.isPending) {
    return (
      <View style={styles.plans}>
        {Array.from({length: SKELETON_COUNT}, (_, index) => (
          <Skeleton key={index} height={PLAN_HEIGHT} radius={RADIUS.lg} />
        ))}
      </View>
    )
  }
  if (!query.data?.length) {
    return (
      <StateView
        icon="store-off-outline"
        color="warning"
        title={t('settings.paywall.unavailable')}
        message={t('settings.paywall.unavailableDetail')}>
        <Button
          variant="secondary"
          label={t('common.retry')}
          isBusy={query.isFetching}
          onPress={() => query.refetch()}
        />
      </StateView>
    )
  }
  return (
    <View role="radiogroup" style={styles.plans}>
      {query.data.map(plan => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan.id === selectedId}
          isDisabled={isDisabled}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  )
}
