import {Platform} from 'react-native'
import {Paths} from 'expo-file-system'
import {shareAsync} from 'expo-sharing'

import {listFileNames, mockFileSharingLibraries} from '@test/fileSharingLibraries'

import {expoFileSharing, removeSharedFiles} from '../expoFileSharing'

jest.mock('expo-document-picker')
jest.mock('expo-sharing')
jest.mock('react-native-view-shot')
jest.useFakeTimers()

const shareCard = () => expoFileSharing.shareViewImage('card.png', {}, {width: 1080, height: 1350})

beforeEach(() => {
  mockFileSharingLibraries()
})

afterEach(() => jest.runAllTimers())

it('keeps a shared file only on Android, where the receiving app reads it after the sheet closes', async () => {
  await shareCard()
  jest.advanceTimersByTime(59_000)
  expect(listFileNames(Paths.cache)).toEqual(Platform.OS === 'android' ? ['card.png'] : [])
})

it('removes the card and its capture when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('The share sheet failed.'))
  await expect(shareCard()).rejects.toThrow('The share sheet failed.')
  jest.advanceTimersByTime(60_000)
  expect(listFileNames(Paths.cache)).toEqual([])
})

it('removes at launch a file whose removal timer never ran', async () => {
  await shareCard()
  jest.clearAllTimers()
  removeSharedFiles()
  expect(listFileNames(Paths.cache)).toEqual([])
})
