import type {NativeStackNavigationOptions} from '@react-navigation/native-stack'
import type {ComponentType} from 'react'

import type {IconName} from '@data/models/appearance'

import type {RootStackParamList, ScreenProps, TabParamList} from '../types'

export type StackRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name
    component: ComponentType<ScreenProps<Name>>
    /** The deep link after `tidemark://`. Absent for a screen that has none. */
    path?: string
    options?: NativeStackNavigationOptions
    /** When the screen exists. The default is `afterOnboarding`. */
    phase?: 'onboarding' | 'afterOnboarding' | 'always'
  }
}[keyof RootStackParamList]

export interface TabRoute {
  name: keyof TabParamList
  component: ComponentType
  path: string
  icon: IconName
}

export interface RouteGroup {
  tab?: TabRoute
  screens: StackRoute[]
}
