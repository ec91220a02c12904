import type {NativeStackNavigationOptions} from '@react-navigation/native-stack'
import type {ComponentType} from 'react'

import type {IconName} from '@data/models/appearance'
import {AboutScreen} from '@screens/About'
import {ActivityScreen} from '@screens/Activity'
import {CardComposerScreen} from '@screens/CardComposer'
import {CustomizeDashboardScreen} from '@screens/CustomizeDashboard'
import {DashboardScreen} from '@screens/Dashboard'
import {DataSourcesScreen} from '@screens/DataSources'
import {HealthAccessScreen} from '@screens/HealthAccess'
import {HeartRateZonesScreen} from '@screens/HeartRateZones'
import {LicensesScreen} from '@screens/Licenses'
import {LogMeasurementScreen} from '@screens/LogMeasurement'
import {MeasurementEntriesScreen} from '@screens/MeasurementEntries'
import {MetricDetailScreen} from '@screens/MetricDetail'
import {OnboardingScreen} from '@screens/Onboarding'
import {PaywallScreen} from '@screens/Paywall'
import {PrivacyScreen} from '@screens/Privacy'
import {ReadinessScreen} from '@screens/Readiness'
import {SettingsScreen} from '@screens/Settings'
import {SourcePriorityScreen} from '@screens/SourcePriority'
import {StressAlertsScreen} from '@screens/StressAlerts'
import {TrainingLoadScreen} from '@screens/TrainingLoad'
import {WidgetGalleryScreen} from '@screens/WidgetGallery'
import {WorkoutDetailScreen} from '@screens/WorkoutDetail'
import {WorkoutMapScreen} from '@screens/WorkoutMap'
import {WorkoutsScreen} from '@screens/Workouts'

import type {RootStackParamList, ScreenProps, TabParamList} from './types'

type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name
    component: ComponentType<ScreenProps<Name>>
    /** The deep link after `tidemark://`. Absent for a screen that has none. */
    path?: string
    options?: NativeStackNavigationOptions
    /** When the screen exists. The default is `afterOnboarding`. */
    phase?: 'onboarding' | 'afterOnboarding' | 'always'
  }
}[keyof RootStackParamList]

interface TabRoute {
  name: keyof TabParamList
  component: ComponentType
  path: string
  icon: IconName
}

export const TAB_ROUTES: TabRoute[] = [
  {name: 'Dashboard', component: DashboardScreen, path: '', icon: 'view-dashboard-outline'},
  {name: 'Workouts', component: WorkoutsScreen, path: 'workouts', icon: 'run'},
  {name: 'Settings', component: SettingsScreen, path: 'settings', icon: 'cog-outline'}
]

export const STACK_ROUTES: StackRoute[] = [
  {name: 'Onboarding', component: OnboardingScreen, phase: 'onboarding'},
  {name: 'Activity', component: ActivityScreen, path: 'activity'},
  {name: 'CustomizeDashboard', component: CustomizeDashboardScreen, path: 'customize'},
  {name: 'Readiness', component: ReadinessScreen, path: 'readiness'},
  {name: 'TrainingLoad', component: TrainingLoadScreen, path: 'training-load'},
  {name: 'MetricDetail', component: MetricDetailScreen, path: 'metrics/:type'},
  {name: 'LogMeasurement', component: LogMeasurementScreen, path: 'log/:type'},
  {name: 'MeasurementEntries', component: MeasurementEntriesScreen, path: 'entries/:type'},
  {name: 'CardComposer', component: CardComposerScreen, path: 'workouts/:workoutId/card'},
  {name: 'WorkoutDetail', component: WorkoutDetailScreen, path: 'workouts/:workoutId'},
  {name: 'WorkoutMap', component: WorkoutMapScreen, path: 'workouts/:workoutId/map'},
  // A card, not a native modal: iOS cannot present a share sheet while a modal is being dismissed.
  {name: 'Paywall', component: PaywallScreen, path: 'paywall', options: {animation: 'slide_from_bottom'}},
  {name: 'HeartRateZones', component: HeartRateZonesScreen, path: 'settings/zones'},
  {name: 'HealthAccess', component: HealthAccessScreen, path: 'settings/access'},
  {name: 'About', component: AboutScreen, path: 'about'},
  {name: 'Privacy', component: PrivacyScreen, path: 'privacy', phase: 'always'},
  {name: 'Licenses', component: LicensesScreen, path: 'licenses'},
  {name: 'DataSources', component: DataSourcesScreen, path: 'settings/sources'},
  {name: 'SourcePriority', component: SourcePriorityScreen, path: 'settings/sources/:type'},
  {name: 'StressAlerts', component: StressAlertsScreen, path: 'settings/stress-alerts'},
  {name: 'WidgetGallery', component: WidgetGalleryScreen, path: 'settings/widgets'}
]
