import {ReadinessScreen} from '@screens/Readiness'
import {TrainingLoadScreen} from '@screens/TrainingLoad'

import type {RouteGroup} from './RouteGroup'

export const SCORES_ROUTES: RouteGroup = {
  screens: [
    {name: 'Readiness', component: ReadinessScreen, path: 'readiness'},
    {name: 'TrainingLoad', component: TrainingLoadScreen, path: 'training-load'}
  ]
}
