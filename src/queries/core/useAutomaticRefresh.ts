import {useEffect} from 'react'
import {AppState} from 'react-native'
import {shallowEqual} from 'react-redux'

import {MINUTE_MS} from '@data/models/time'
import {getDayEnd} from '@domain/time/days'
import {useServices} from '@service/services'

import {useRefreshHealthData} from './useRefreshHealthData'
import {readLocalDate, useLocalDate} from './useToday'

/** React Native has no event for a change of the time zone or the clock. */
const DATE_CHECK_INTERVAL_MS = MINUTE_MS

/** Refreshes on return to the foreground, at midnight and after a time zone change. Mount it once. */
export function useAutomaticRefresh(): void {
  const {clock} = useServices()
  const localDate = useLocalDate()
  const refreshHealthData = useRefreshHealthData()

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') void refreshHealthData()
    })
    return () => subscription.remove()
  }, [refreshHealthData])

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>

    function checkDate(): void {
      const currentDate = readLocalDate(clock)
      if (!shallowEqual(currentDate, localDate)) void refreshHealthData()
      timer = setTimeout(checkDate, Math.min(DATE_CHECK_INTERVAL_MS, getDayEnd(currentDate.today) - clock.now()))
    }

    checkDate()
    return () => clearTimeout(timer)
  }, [clock, localDate, refreshHealthData])
}
