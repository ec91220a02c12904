import type {ReactElement} from 'react'
import {useController, useForm} from 'react-hook-form'

import {Button} from '@components/Button'
import {MeasurementField} from '@components/MeasurementField'
import {showNotice} from '@components/Notice/showNotice'
import {Sheet} from '@components/Sheet'
import {createGoal, type WeightGoal} from '@domain/body/goal'
import {type MeasurementInput, parseMeasurementInput} from '@domain/body/measurementInput'
import {createInitialInput} from '@i18n/format/measurementFormat'
import {useLocalization} from '@i18n/localization'
import {useAppDispatch} from '@store/hooks'
import {updateProfile} from '@store/profileSlice'

interface Props {
  goal?: WeightGoal
  trendKg: number
  onClose: () => void
}

/** Open while mounted. */
export function GoalSheet({goal, trendKg, onClose}: Props): ReactElement {
  const localization = useLocalization()
  const {t} = localization
  const dispatch = useAppDispatch()
  const {control, handleSubmit, formState} = useForm<{input: MeasurementInput}>({
    mode: 'onChange',
    defaultValues: {input: createInitialInput('weight', goal?.targetKg ?? trendKg, localization)}
  })
  const {field, fieldState} = useController({
    control,
    name: 'input',
    rules: {validate: input => parseMeasurementInput('weight', input).error}
  })
  const isUnchanged = goal !== undefined && !fieldState.isDirty

  function saveGoal(input: MeasurementInput): void {
    const targetKg = parseMeasurementInput('weight', input).value
    // Saving an unchanged goal must not restart its progress.
    if (targetKg === undefined || isUnchanged) return
    dispatch(updateProfile({weightGoal: createGoal(targetKg, trendKg, goal)}))
  }

  const submitForm = handleSubmit(({input}) => {
    saveGoal(input)
    onClose()
  })

  /** A swipe has already closed the sheet when this runs, so the offer to save follows as a notice. */
  function dismissSheet(): void {
    onClose()
    if (!fieldState.isDirty || !formState.isValid) return
    showNotice({
      tone: 'info',
      title: t('body.goal.notSaved'),
      action: {label: t('common.save'), onPress: () => saveGoal(field.value)}
    })
  }

  function removeGoal(): void {
    dispatch(updateProfile({weightGoal: undefined}))
    onClose()
    showNotice({
      tone: 'info',
      title: t('body.goal.removed'),
      action: {label: t('common.undo'), onPress: () => dispatch(updateProfile({weightGoal: goal}))}
    })
  }

  return (
    <Sheet isOpen title={t('body.goal.title')} onClose={dismissSheet}>
      <MeasurementField
        type="weight"
        label={t('body.goal.title')}
        input={field.value}
        reference={{value: trendKg, formatHint: change => t('body.goal.changeHint', {change})}}
        onChange={field.onChange}
        onSubmit={() => void submitForm()}
      />
      <Button
        testID="goal-save"
        label={t('common.save')}
        isDisabled={!formState.isValid}
        onPress={() => void submitForm()}
      />
      {goal && <Button variant="plain" label={t('body.goal.remove')} onPress={removeGoal} />}
    </Sheet>
  )
}
