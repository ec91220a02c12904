import {AppState, Linking} from 'react-native'
import AsyncStorage from '@react-native-async-storage/async-storage'
import Constants from 'expo-constants'
import * as library from 'react-native-health-connect'

import type {Clock} from '@service/clock/Clock'

import {createHealthConnectStore} from './healthConnect/createHealthConnectStore'
import type {HealthStore} from './HealthStore'

export function createHealthStore(clock: Clock): HealthStore {
  return createHealthConnectStore({
    library,
    linking: Linking,
    appState: AppState,
    storage: AsyncStorage,
    clock,
    appId: Constants.expoConfig?.android?.package ?? ''
  })
}
