import {useState} from 'react'

import {MAX_HR_LIMITS, RESTING_HR_LIMITS} from '@data/models/config'
import {useServices} from '@service/services'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'
import {updateProfile} from '@store/profileSlice'

import {type IntegerField, useIntegerField} from './useIntegerField'

/** 220 minus any of these ages is within `MAX_HR_LIMITS`. */
const AGE_LIMITS = {min: 10, max: 100}

interface ZoneForm {
  maxHR: IntegerField
  restingHR: IntegerField
  birthYear: IntegerField
  isDirty: boolean
  canSave: boolean
  isSaved: boolean
  saveSettings: () => void
}

export function useZoneForm(): ZoneForm {
  const dispatch = useAppDispatch()
  const config = useAppSelector(state => state.config)
  const profile = useAppSelector(state => state.profile)
  const year = new Date(useServices().clock.now()).getFullYear()
  const [isSaved, setIsSaved] = useState(false)

  const maxHR = useIntegerField(config.maxHR, MAX_HR_LIMITS)
  const restingHR = useIntegerField(config.restingHR, RESTING_HR_LIMITS)
  const birthYear = useIntegerField(profile.birthYear, {min: year - AGE_LIMITS.max, max: year - AGE_LIMITS.min})
  const fields = [maxHR, restingHR, birthYear]
  const isDirty = fields.some(field => field.isDirty)
  const canSave = isDirty && fields.every(field => field.error === undefined)

  function saveSettings(): void {
    dispatch(updateConfig({maxHR: maxHR.value, restingHR: restingHR.value}))
    dispatch(updateProfile({birthYear: birthYear.value}))
    setIsSaved(true)
  }

  return {maxHR, restingHR, birthYear, isDirty, canSave, isSaved, saveSettings}
}
