import {createElement} from 'react'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {registerRootComponent} from 'expo'
import {preventAutoHideAsync} from 'expo-splash-screen'

import {unavailableBilling} from '@service/billing/unavailableBilling'
import {systemClock} from '@service/clock/Clock'
import {NativeDateTimePicker} from '@service/dateTimePicker/NativeDateTimePicker'
import {expoFileSharing, removeSharedFiles} from '@service/fileSharing/expoFileSharing'
import {createHealthStore} from '@service/healthStore/createHealthStore'
import {expoNotifications} from '@service/notifications/expoNotifications'
import {selectRouteMap} from '@service/routeMap/selectRouteMap'
import type {Services} from '@service/services'
import {nativeSnapshotPublisher} from '@service/snapshotPublisher/nativeSnapshotPublisher'

import {App} from './src/App'
import {registerBackgroundTasks} from './src/tasks/registerBackgroundTasks'

const services: Services = {
  healthStore: createHealthStore(systemClock),
  billing: unavailableBilling,
  clock: systemClock,
  storage: AsyncStorage,
  fileSharing: expoFileSharing,
  notifications: expoNotifications,
  snapshotPublisher: nativeSnapshotPublisher,
  DateTimePicker: NativeDateTimePicker,
  RouteMap: selectRouteMap()
}

void preventAutoHideAsync()
removeSharedFiles()
registerBackgroundTasks(services)
registerRootComponent(() => createElement(App, {services}))
