import type {RouteGroup} from './RouteGroup'

export const BODY_ROUTES: RouteGroup = {screens: []}
