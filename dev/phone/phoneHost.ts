import {useEffect} from 'react'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {reloadAppAsync} from 'expo'
import {registerDevMenuItems} from 'expo-dev-client'

import {NativeDateTimePicker} from '@service/dateTimePicker/NativeDateTimePicker'
import {expoFileSharing, removeSharedFiles} from '@service/fileSharing/expoFileSharing'
import {expoNotifications} from '@service/notifications/expoNotifications'
import {selectRouteMap} from '@service/routeMap/selectRouteMap'
import {nativeSnapshotPublisher} from '@service/snapshotPublisher/nativeSnapshotPublisher'

import {registerBackgroundTasks} from '../../src/tasks/registerBackgroundTasks'
import type {DevHost, DevMenuItem} from '../launch/DevHost'

const LAUNCH_REQUEST_KEY = 'dev:launchRequest'

/** Adds `items` to the development build's own menu. */
function PhoneDevMenu({items}: {items: DevMenuItem[]}): null {
  useEffect(() => {
    registerDevMenuItems(items.map(item => ({...item, shouldCollapse: true})))
  }, [items])
  return null
}

export const phoneHost: DevHost = {
  services: {
    storage: AsyncStorage,
    fileSharing: expoFileSharing,
    notifications: expoNotifications,
    snapshotPublisher: nativeSnapshotPublisher,
    RouteMap: selectRouteMap(),
    DateTimePicker: NativeDateTimePicker
  },
  DevMenu: PhoneDevMenu,

  async takeLaunchRequest() {
    const json = await AsyncStorage.getItem(LAUNCH_REQUEST_KEY)
    await AsyncStorage.removeItem(LAUNCH_REQUEST_KEY)
    return json === null ? null : JSON.parse(json)
  },

  async requestLaunch(parameters) {
    await AsyncStorage.setItem(LAUNCH_REQUEST_KEY, JSON.stringify(parameters))
    await reloadAppAsync()
  },

  clearStorage: () => AsyncStorage.clear(),

  prepareApp(services) {
    removeSharedFiles()
    registerBackgroundTasks(services)
  }
}
