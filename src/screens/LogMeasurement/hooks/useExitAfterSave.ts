import {useEffect, useEffectEvent} from 'react'
import {useNavigation} from '@react-navigation/native'
import {notificationAsync, NotificationFeedbackType} from 'expo-haptics'

import {showNotice} from '@components/Notice/showNotice'
import type {NewSample} from '@data/models/sample'
import {toDayKey} from '@domain/time/days'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useServices} from '@service/services'

/**
 * Opens the metric's detail on the day of `savedSample`. An edit that began in the list of entries returns there.
 * It is an effect, so that it runs after the render that releases the discard guard.
 */
export function useExitAfterSave(savedSample: NewSample | undefined, isEdit: boolean): void {
  const navigation = useNavigation<ScreenProps<'LogMeasurement'>['navigation']>()
  const {clock} = useServices()
  const {t} = useLocalization()
  const store = useHealthStoreName()

  const exitScreen = useEffectEvent(({type, time}: NewSample) => {
    void notificationAsync(NotificationFeedbackType.Success)
    showNotice({tone: 'success', title: t('body.log.saved', {store})})
    if (isEdit && navigation.getState().routes.at(-2)?.name === 'MeasurementEntries') return navigation.goBack()
    if (type === 'height') return navigation.popTo('MetricDetail', {type: 'bmi'})

    const day = toDayKey(time)
    navigation.popTo('MetricDetail', day === toDayKey(clock.now()) ? {type} : {type, day})
  })

  useEffect(() => {
    if (savedSample) exitScreen(savedSample)
  }, [savedSample])
}
