import {createBottomTabNavigator} from '@react-navigation/bottom-tabs'
import type {ReactElement} from 'react'

import {useStressAlertTaps} from '@hooks/useStressAlertTaps'

import {TAB_ROUTES} from './routes'
import {TabBar} from './TabBar'
import type {TabParamList} from './types'

const Tab = createBottomTabNavigator<TabParamList>()

export function Tabs(): ReactElement {
  useStressAlertTaps()
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={props => <TabBar {...props} />}>
      {TAB_ROUTES.map(({name, component}) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}
