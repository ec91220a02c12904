import type {NavigatorScreenParams} from '@react-navigation/native'
import type {NativeStackScreenProps} from '@react-navigation/native-stack'

import type {MetricType, WritableType} from '@data/models/metric'
import type {DayKey} from '@data/models/time'

export type TabParamList = {
  Dashboard: undefined
  Workouts: undefined
  Settings: undefined
}

/** A `day` that is absent means today. */
export type RootStackParamList = {
  Onboarding: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  Readiness: {day?: DayKey} | undefined
  TrainingLoad: {day?: DayKey} | undefined
  Activity: {day?: DayKey} | undefined
  CustomizeDashboard: undefined
  MetricDetail: {type: MetricType; day?: DayKey}
  MeasurementEntries: {type: WritableType}
  /** `clientId` and `time` identify the entry to edit. */
  LogMeasurement: {type: WritableType; clientId?: string; time?: number}
  WorkoutDetail: {workoutId: string}
  WorkoutMap: {workoutId: string}
  CardComposer: {workoutId: string}
  Paywall: undefined
  HealthAccess: undefined
  HeartRateZones: undefined
  DataSources: undefined
  SourcePriority: {type: MetricType}
  StressAlerts: undefined
  WidgetGallery: undefined
  About: undefined
  Privacy: undefined
  Licenses: undefined
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its root types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParamList {}
  }
}
