import type * as HealthConnect from 'react-native-health-connect'

import type {Clock} from '@service/clock/Clock'
import type {KeyValueStorage} from '@service/storage/KeyValueStorage'

export type HealthConnectLibrary = Pick<
  typeof HealthConnect,
  | 'aggregateGroupByDuration'
  | 'aggregateGroupByPeriod'
  | 'aggregateRecord'
  | 'deleteRecordsByUuids'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'insertRecords'
  | 'openHealthConnectSettings'
  | 'readRecord'
  | 'readRecords'
  | 'requestExerciseRoute'
  | 'requestPermission'
>

export interface HealthConnectDependencies {
  library: HealthConnectLibrary
  linking: {openURL(url: string): Promise<unknown>; openSettings(): Promise<void>}
  appState: {readonly currentState: string}
  /** Holds the time of the first grant, and no health data. */
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem'>
  clock: Clock
  /** The package name, which is the data origin of the records that this app writes. */
  appId: string
}
