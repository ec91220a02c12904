import type {RouteGroup} from './RouteGroup'

export const SCORES_ROUTES: RouteGroup = {screens: []}
