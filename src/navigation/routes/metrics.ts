import {MetricDetailScreen} from '@screens/MetricDetail'

import type {RouteGroup} from './RouteGroup'

export const METRICS_ROUTES: RouteGroup = {
  screens: [{name: 'MetricDetail', component: MetricDetailScreen, path: 'metrics/:type'}]
}
