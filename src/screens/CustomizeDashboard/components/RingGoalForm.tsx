import {type ReactElement, useState} from 'react'

import {Button} from '@components/Button'
import {TextField} from '@components/TextField'
import type {RingGoals} from '@data/models/access'
import {dashboardConfigSchema, RING_GOAL_LIMITS} from '@data/models/config'
import {parseInteger} from '@domain/input/parseNumber'
import {useLocalization} from '@i18n/localization'

interface Props {
  type: keyof RingGoals
  goal: number
  onSave: (goal: number) => void
}

export function RingGoalForm({type, goal, onSave}: Props): ReactElement {
  const {t, format} = useLocalization()
  const [text, setText] = useState(String(goal))
  const result = dashboardConfigSchema.shape.ringGoals.shape[type].safeParse(parseInteger(text))

  function submitGoal(): void {
    if (result.success) onSave(result.data)
  }

  return (
    <>
      <TextField
        selectTextOnFocus
        testID="ring-goal-input"
        label={t('dashboard.customize.dailyGoal')}
        unit={format.metricUnit(type)}
        inputMode="numeric"
        value={text}
        error={result.success ? undefined : t('common.integerLimits', RING_GOAL_LIMITS[type])}
        onChangeText={setText}
        onSubmitEditing={submitGoal}
      />
      <Button label={t('common.save')} isDisabled={!result.success} onPress={submitGoal} />
    </>
  )
}
