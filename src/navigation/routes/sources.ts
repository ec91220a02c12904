import type {RouteGroup} from './RouteGroup'

export const SOURCES_ROUTES: RouteGroup = {screens: []}
