import {WorkoutDetailScreen} from '@screens/WorkoutDetail'
import {WorkoutMapScreen} from '@screens/WorkoutMap'

import type {RouteGroup} from './RouteGroup'

export const WORKOUT_DETAIL_ROUTES: RouteGroup = {
  screens: [
    {name: 'WorkoutDetail', component: WorkoutDetailScreen, path: 'workouts/:workoutId'},
    {name: 'WorkoutMap', component: WorkoutMapScreen, path: 'workouts/:workoutId/map'}
  ]
}
