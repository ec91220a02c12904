import type {LinkingOptions} from '@react-navigation/native'

import {type STACK_ROUTES, TAB_ROUTES} from './routes'
import type {RootStackParamList} from './types'

function mapPathsByName(routes: {name: string; path?: string}[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({name, path}) => (path === undefined ? [] : [[name, path]])))
}

/** Links only to the screens that exist, which are `stackRoutes` and, after onboarding, the tabs. */
export function createLinking(
  stackRoutes: typeof STACK_ROUTES,
  hasCompletedOnboarding: boolean
): LinkingOptions<RootStackParamList> {
  const screens = mapPathsByName(stackRoutes)
  return {
    prefixes: ['tidemark://'],
    config: hasCompletedOnboarding
      ? {initialRouteName: 'Tabs', screens: {...screens, Tabs: {screens: mapPathsByName(TAB_ROUTES)}}}
      : {initialRouteName: 'Onboarding', screens}
  }
}
