import {Linking, Platform} from 'react-native'
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler
} from 'expo-notifications'

import type {Notifications} from './Notifications'

const CHANNEL_ID = 'stress-alerts'

export const expoNotifications: Notifications = {
  hasPermission: async () => (await getPermissionsAsync()).granted,

  requestPermission: async () => (await requestPermissionsAsync({ios: {allowAlert: true, allowSound: true}})).granted,

  openSettings: () => Linking.openSettings(),

  async post({title, body, channelName}) {
    // Without a handler, a notification that arrives while the app is in the foreground is discarded.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false
      })
    })
    const isAndroid = Platform.OS === 'android'
    if (isAndroid) {
      await setNotificationChannelAsync(CHANNEL_ID, {name: channelName, importance: AndroidImportance.HIGH})
    }
    await scheduleNotificationAsync({
      content: {title, body, sound: true},
      trigger: isAndroid ? {channelId: CHANNEL_ID} : null
    })
  },

  subscribeToTaps(listener) {
    function handleTap(): void {
      clearLastNotificationResponse()
      listener()
    }

    if (getLastNotificationResponse()) handleTap()
    const subscription = addNotificationResponseReceivedListener(handleTap)
    return () => subscription.remove()
  }
}
