import {DataSourcesScreen} from '@screens/DataSources'
import {SourcePriorityScreen} from '@screens/SourcePriority'

import type {RouteGroup} from './RouteGroup'

export const SOURCES_ROUTES: RouteGroup = {
  screens: [
    {name: 'DataSources', component: DataSourcesScreen, path: 'settings/sources'},
    {name: 'SourcePriority', component: SourcePriorityScreen, path: 'settings/sources/:type'}
  ]
}
