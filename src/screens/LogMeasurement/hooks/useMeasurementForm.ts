import {useRef, useState} from 'react'
import {nanoid} from '@reduxjs/toolkit'
import {useController, type UseControllerReturn, useForm} from 'react-hook-form'

import type {WritableType} from '@data/models/metric'
import type {HealthSample, NewSample} from '@data/models/sample'
import {type MeasurementInput, parseMeasurementInput} from '@domain/body/measurementInput'
import {createInitialInput} from '@i18n/format/measurementFormat'
import {useLocalization} from '@i18n/localization'
import {useSaveSample} from '@queries/body/useSampleMutations'
import {useServices} from '@service/services'

interface FormValues {
  input: MeasurementInput
  /** Null means the time of the save. */
  time: number | null
}

export interface MeasurementFormOptions {
  type: WritableType
  /** Prefills the value of a new entry. */
  latestSample?: HealthSample
  /** Prefills the value and the time, and is replaced by the save. */
  editedSample?: HealthSample
}

interface MeasurementFormState {
  input: UseControllerReturn<FormValues, 'input'>
  time: UseControllerReturn<FormValues, 'time'>
  isValid: boolean
  isDirty: boolean
  isSaving: boolean
  saveError: Error | null
  savedSample?: NewSample
  submitForm: () => void
}

export function useMeasurementForm({type, latestSample, editedSample}: MeasurementFormOptions): MeasurementFormState {
  const localization = useLocalization()
  const {clock} = useServices()
  const save = useSaveSample()
  const isWriteStarted = useRef(false)
  // One id for every attempt, so that a retry replaces a write that failed only in its response.
  const [clientId] = useState(() => editedSample?.clientId ?? nanoid())

  const {control, handleSubmit, formState} = useForm<FormValues>({
    mode: 'onChange',
    defaultValues: {
      input: createInitialInput(type, (editedSample ?? latestSample)?.value, localization),
      time: editedSample?.end ?? null
    }
  })
  const input = useController({
    control,
    name: 'input',
    rules: {validate: value => parseMeasurementInput(type, value).error}
  })
  const time = useController({
    control,
    name: 'time',
    rules: {validate: value => value === null || value <= clock.now() || localization.t('body.log.futureTime')}
  })
  const isInputDirty = input.fieldState.isDirty

  function saveValues(values: FormValues): void {
    // The displayed text is rounded, so an edit of only the time keeps the stored value.
    const value = editedSample && !isInputDirty ? editedSample.value : parseMeasurementInput(type, values.input).value
    if (value === undefined || isWriteStarted.current) return
    isWriteStarted.current = true
    save.mutate(
      {clientId, type, value, time: values.time ?? clock.now()},
      {onError: () => (isWriteStarted.current = false)}
    )
  }

  return {
    input,
    time,
    isValid: formState.isValid,
    isDirty: formState.isDirty,
    isSaving: save.isPending || save.isSuccess,
    saveError: save.error,
    savedSample: save.isSuccess ? save.variables : undefined,
    submitForm: () => void handleSubmit(saveValues)()
  }
}
