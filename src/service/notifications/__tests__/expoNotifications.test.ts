import {Platform} from 'react-native'
import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler
} from 'expo-notifications'

import {expoNotifications} from '../expoNotifications'

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn()
}))

const isAndroid = Platform.OS === 'android'

beforeEach(async () => {
  jest.clearAllMocks()
  await expoNotifications.post({title: 'Title', body: 'Body', channelName: 'Stress alerts'})
})

it('posts at once', () => {
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    content: {title: 'Title', body: 'Body', sound: true},
    trigger: isAndroid ? {channelId: 'stress-alerts'} : null
  })
})

it('names the channel on Android only', () => {
  const channelNames = setNotificationChannelAsync.mock.calls.map(([, channel]) => channel.name)
  expect(channelNames).toEqual(isAndroid ? ['Stress alerts'] : [])
})

it('shows a banner while the app is in the foreground', async () => {
  const [{handleNotification}] = setNotificationHandler.mock.lastCall
  expect(await handleNotification()).toMatchObject({shouldShowBanner: true})
})

it('reports the tap that launched the app and clears it', () => {
  const listener = jest.fn()
  getLastNotificationResponse.mockReturnValueOnce({actionIdentifier: 'default'})
  expoNotifications.subscribeToTaps(listener)
  expect(listener).toHaveBeenCalledTimes(1)
  expect(clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

it('reports a tap while the app runs', () => {
  const listener = jest.fn()
  expoNotifications.subscribeToTaps(listener)
  const [emitResponse] = addNotificationResponseReceivedListener.mock.lastCall
  emitResponse({actionIdentifier: 'default'})
  expect(listener).toHaveBeenCalledTimes(1)
})
