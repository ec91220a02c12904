import {DashboardScreen} from '@screens/Dashboard'

import type {RouteGroup} from './RouteGroup'

export const OVERVIEW_ROUTES: RouteGroup = {
  tab: {name: 'Dashboard', component: DashboardScreen, path: '', icon: 'view-dashboard-outline'},
  screens: []
}
