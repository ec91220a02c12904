import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native'
import {createNativeStackNavigator} from '@react-navigation/native-stack'
import type {ComponentType, ReactElement} from 'react'
import {useReducedMotion} from 'react-native-reanimated'

import {useAppSelector} from '@store/hooks'
import {useTheme} from '@styles/theme'

import {createLinking} from './linking'
import {STACK_ROUTES} from './routes'
import {Tabs} from './Tabs'
import type {RootStackParamList} from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

/** Swipe-back starts at the edge only. Across the whole screen it would compete with a chart's scrub. */
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false}

export function RootNavigator(): ReactElement {
  const {colors, isDark} = useTheme()
  const isMotionReduced = useReducedMotion()
  const hasCompletedOnboarding = useAppSelector(state => state.profile.hasCompletedOnboarding)
  const currentPhase = hasCompletedOnboarding ? 'afterOnboarding' : 'onboarding'
  const routes = STACK_ROUTES.filter(({phase = 'afterOnboarding'}) => phase === currentPhase || phase === 'always')
  const baseTheme = isDark ? DarkTheme : DefaultTheme

  return (
    <NavigationContainer
      linking={createLinking(routes, hasCompletedOnboarding)}
      theme={{...baseTheme, colors: {...baseTheme.colors, background: colors.background}}}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {hasCompletedOnboarding && <Stack.Screen name="Tabs" component={Tabs} />}
        {routes.map(({name, component, options}) => (
          <Stack.Screen
            key={name}
            name={name}
            // The route table has already matched each component's props to its name.
            component={component as ComponentType}
            options={isMotionReduced ? {...options, animation: 'none'} : options}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
