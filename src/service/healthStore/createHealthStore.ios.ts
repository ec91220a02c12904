import {Linking} from 'react-native'
import * as library from '@kingstinct/react-native-healthkit'
import {requireNativeModule} from 'expo'
import Constants from 'expo-constants'

import type {Clock} from '@service/clock/Clock'

import type {WorkoutEffortModule} from '../../../modules/workout-effort/WorkoutEffortModule'
import {createHealthKitStore} from './healthKit/createHealthKitStore'
import type {HealthStore} from './HealthStore'

export function createHealthStore(clock: Clock): HealthStore {
  return createHealthKitStore({
    library,
    effortModule: requireNativeModule<WorkoutEffortModule>('WorkoutEffort'),
    linking: Linking,
    clock,
    appId: Constants.expoConfig?.ios?.bundleIdentifier ?? ''
  })
}
