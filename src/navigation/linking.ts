import type {LinkingOptions} from '@react-navigation/native'

import {STACK_ROUTES, TAB_ROUTES} from './routes'
import type {RootStackParamList} from './types'

function mapPathsByName(routes: {name: string; path?: string}[]): Record<string, string> {
  return Object.fromEntries(routes.flatMap(({name, path}) => (path === undefined ? [] : [[name, path]])))
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ['tidemark://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {...mapPathsByName(STACK_ROUTES), Tabs: {screens: mapPathsByName(TAB_ROUTES)}}
  }
}
