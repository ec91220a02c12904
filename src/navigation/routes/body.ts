import {LogMeasurement} from '@screens/LogMeasurement'
import {MeasurementEntries} from '@screens/MeasurementEntries'

import type {RouteGroup} from './RouteGroup'

export const BODY_ROUTES: RouteGroup = {
  screens: [
    {name: 'LogMeasurement', component: LogMeasurement, path: 'log/:type'},
    {name: 'MeasurementEntries', component: MeasurementEntries, path: 'entries/:type'}
  ]
}
