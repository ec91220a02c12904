import {useState} from 'react'

import {useRequestBackgroundAccess} from '@hooks/useRequestBackgroundAccess'
import {useHealthQuery} from '@queries/core/useHealthQuery'
import {useServices} from '@service/services'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'

interface AlertToggle {
  isOn: boolean
  /** True while the permission is missing, once the user has asked for alerts. */
  areNotificationsRefused: boolean
  setIsOn: (isOn: boolean) => Promise<void>
}

export function useAlertToggle(): AlertToggle {
  const {notifications} = useServices()
  const dispatch = useAppDispatch()
  const requestBackgroundAccess = useRequestBackgroundAccess()
  const isOn = useAppSelector(state => state.config.stressAlerts)
  const [wasRefused, setWasRefused] = useState(false)
  // A health query reloads on return to the foreground, which is when a change in the system settings shows.
  const permission = useHealthQuery(['notificationPermission'], () => notifications.hasPermission())

  async function setIsOn(shouldTurnOn: boolean): Promise<void> {
    if (!shouldTurnOn) return void dispatch(updateConfig({stressAlerts: false}))

    const isGranted = await notifications.requestPermission().catch(() => false)
    await permission.refetch()
    setWasRefused(!isGranted)
    if (!isGranted) return
    dispatch(updateConfig({stressAlerts: true}))
    await requestBackgroundAccess()
  }

  return {isOn, areNotificationsRefused: (isOn || wasRefused) && permission.data === false, setIsOn}
}
