import type {RouteGroup} from './RouteGroup'

export const METRICS_ROUTES: RouteGroup = {screens: []}
