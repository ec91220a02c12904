import {StressAlertsScreen} from '@screens/StressAlerts'
import {WidgetGalleryScreen} from '@screens/WidgetGallery'

import type {RouteGroup} from './RouteGroup'

export const WIDGETS_ROUTES: RouteGroup = {
  screens: [
    {name: 'StressAlerts', component: StressAlertsScreen, path: 'settings/stress-alerts'},
    {name: 'WidgetGallery', component: WidgetGalleryScreen, path: 'settings/widgets'}
  ]
}
