import type {RouteGroup} from './RouteGroup'

export const WORKOUTS_ROUTES: RouteGroup = {screens: []}
