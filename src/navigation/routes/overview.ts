import {ActivityScreen} from '@screens/Activity'
import {CustomizeDashboardScreen} from '@screens/CustomizeDashboard'
import {DashboardScreen} from '@screens/Dashboard'
import {OnboardingScreen} from '@screens/Onboarding'

import type {RouteGroup} from './RouteGroup'

export const OVERVIEW_ROUTES: RouteGroup = {
  tab: {name: 'Dashboard', component: DashboardScreen, path: '', icon: 'view-dashboard-outline'},
  screens: [
    {name: 'Onboarding', component: OnboardingScreen, phase: 'onboarding'},
    {name: 'Activity', component: ActivityScreen, path: 'activity'},
    {name: 'CustomizeDashboard', component: CustomizeDashboardScreen, path: 'customize'}
  ]
}
