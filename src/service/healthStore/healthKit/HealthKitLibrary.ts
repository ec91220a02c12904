import type * as HealthKit from '@kingstinct/react-native-healthkit'

import type {Clock} from '@service/clock/Clock'

import type {WorkoutEffortModule} from '../../../../modules/workout-effort/WorkoutEffortModule'

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | 'areObjectTypesAvailable'
  | 'authorizationStatusFor'
  | 'deleteObjects'
  | 'getDateOfBirthAsync'
  | 'getEarliestAuthorizedSampleDates'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'isProtectedDataAvailableAsync'
  | 'queryActivitySummary'
  | 'queryCategorySamples'
  | 'queryQuantitySamples'
  | 'querySources'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryStatisticsCollectionForQuantitySeparateBySource'
  | 'queryWorkoutSamples'
  | 'requestAuthorization'
  | 'saveQuantitySample'
>

export interface HealthKitDependencies {
  library: HealthKitLibrary
  effortModule: WorkoutEffortModule
  linking: {openURL(url: string): Promise<unknown>; openSettings(): Promise<void>}
  clock: Clock
  /** The bundle identifier, which is the source id of the samples that this app writes. */
  appId: string
}
