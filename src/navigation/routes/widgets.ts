import type {RouteGroup} from './RouteGroup'

export const WIDGETS_ROUTES: RouteGroup = {screens: []}
