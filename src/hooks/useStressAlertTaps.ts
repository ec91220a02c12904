import {useEffect} from 'react'
import {useNavigation} from '@react-navigation/native'

import {useServices} from '@service/services'

/** Opens the HRV screen after a tap on a stress alert, the app's only notification. Mount it once, in a screen. */
export function useStressAlertTaps(): void {
  const {notifications} = useServices()
  const navigation = useNavigation()

  useEffect(
    () => notifications.subscribeToTaps(() => navigation.navigate('MetricDetail', {type: 'hrv'})),
    [notifications, navigation]
  )
}
