import type {RouteGroup} from './RouteGroup'

export const WORKOUT_DETAIL_ROUTES: RouteGroup = {screens: []}
