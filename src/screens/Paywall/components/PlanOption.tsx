import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import type {Plan} from '@service/billing/Billing'

import {useStyles} from '../index.styled'
import {describePlan} from '../index.util'

interface Props {
  plan: Plan
  isSelected: boolean
  isDisabled: boolean
  onPress: () => void
}

export function PlanOption({plan, isSelected, isDisabled, onPress}: Props): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  const price = <Text variant="titleMedium">{plan.displayPrice}</Text>
  return (
    <Touchable
      testID={`plan-${plan.id}`}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selectedPlan]}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'accent' : 'textMuted'}
      />
      <View style={styles.grow}>
        <Text variant="titleSmall">{t(`settings.plan.${plan.id}.name`)}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {describePlan(plan, t).summary}
        </Text>
        {isLargeText && price}
      </View>
      {!isLargeText && price}
    </Touchable>
  )
}
