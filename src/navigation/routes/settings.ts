import type {RouteGroup} from './RouteGroup'

export const SETTINGS_ROUTES: RouteGroup = {screens: []}
