import {CardComposerScreen} from '@screens/CardComposer'
import {WorkoutsScreen} from '@screens/Workouts'

import type {RouteGroup} from './RouteGroup'

export const WORKOUTS_ROUTES: RouteGroup = {
  tab: {name: 'Workouts', component: WorkoutsScreen, path: 'workouts', icon: 'run'},
  screens: [{name: 'CardComposer', component: CardComposerScreen, path: 'workouts/:workoutId/card'}]
}
