import {BODY_ROUTES} from './body'
import {METRICS_ROUTES} from './metrics'
import {OVERVIEW_ROUTES} from './overview'
import {SCORES_ROUTES} from './scores'
import {SETTINGS_ROUTES} from './settings'
import {SOURCES_ROUTES} from './sources'
import {WIDGETS_ROUTES} from './widgets'
import {WORKOUT_DETAIL_ROUTES} from './workoutDetail'
import {WORKOUTS_ROUTES} from './workouts'

const GROUPS = [
  OVERVIEW_ROUTES,
  WORKOUTS_ROUTES,
  SETTINGS_ROUTES,
  SCORES_ROUTES,
  METRICS_ROUTES,
  SOURCES_ROUTES,
  BODY_ROUTES,
  WORKOUT_DETAIL_ROUTES,
  WIDGETS_ROUTES
]

export const TAB_ROUTES = GROUPS.flatMap(group => group.tab ?? [])
export const STACK_ROUTES = GROUPS.flatMap(group => group.screens)
