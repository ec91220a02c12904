import {type ReactElement, useEffect, useState} from 'react'
import {View} from 'react-native'

import {Button} from '@components/Button'
import {Text} from '@components/Text'
import type {PlanId} from '@data/models/entitlement'
import {useIsPro} from '@hooks/useIsPro'
import {useRestorePurchases} from '@hooks/useRestorePurchases'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {usePlans} from '@queries/billing/usePlans'

import {Benefits} from './components/Benefits'
import {CurrentPlan} from './components/CurrentPlan'
import {PaywallFrame} from './components/PaywallFrame'
import {PlanList} from './components/PlanList'
import {usePurchase} from './hooks/usePurchase'
import {useStyles} from './index.styled'
import {describePlan} from './index.util'

export function PaywallScreen({navigation}: ScreenProps<'Paywall'>): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const isPro = useIsPro()
  const plans = usePlans()
  const [selectedId, setSelectedId] = useState<PlanId>()
  const {purchasePlan, isPurchasing, isPurchased} = usePurchase()
  const {restorePurchases, isRestoring, isRestored} = useRestorePurchases()
  const isUnlocked = isPurchased || isRestored
  const isBusy = isPurchasing || isRestoring || isUnlocked

  useEffect(() => {
    if (isUnlocked) navigation.goBack()
  }, [isUnlocked, navigation])

  if (isPro && !isBusy) {
    return (
      <PaywallFrame footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}>
        <Benefits title={t('settings.paywall.current.title')} />
        <CurrentPlan />
      </PaywallFrame>
    )
  }

  const plan = plans.data?.find(({id}) => id === selectedId) ?? plans.data?.at(0)
  const footer = (
    <>
      {plan && (
        <>
          <Text testID="paywall-terms" variant="bodySmall" color="textSecondary" align="center" style={styles.terms}>
            {describePlan(plan, t).terms}
          </Text>
          <Button
            testID="paywall-purchase"
            label={describePlan(plan, t).action}
            isBusy={isPurchasing || isUnlocked}
            isDisabled={isRestoring}
            onPress={() => purchasePlan(plan.id)}
          />
        </>
      )}
      <View style={styles.links}>
        <Button
          testID="paywall-restore"
          variant="plain"
          label={t('settings.restore.action')}
          isBusy={isRestoring}
          isDisabled={isPurchasing}
          onPress={restorePurchases}
        />
        <Button
          variant="plain"
          label={t('settings.privacy.title')}
          isDisabled={isBusy}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  )

  return (
    <PaywallFrame footer={footer}>
      <Benefits title={t('settings.paywall.title')} />
      <PlanList query={plans} selectedId={plan?.id} isDisabled={isBusy} onSelect={setSelectedId} />
    </PaywallFrame>
  )
}
