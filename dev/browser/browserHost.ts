import type {KeyValueStorage} from '@service/storage/KeyValueStorage'

import {FakeSnapshotPublisher} from '../fakes/FakeSnapshotPublisher'
import {readTimer} from '../health/readTimer'
import type {DevHost} from '../launch/DevHost'
import {isLaunchParameter} from '../launch/launchOptions'
import {BrowserDateTimePicker} from './BrowserDateTimePicker'
import {BrowserDevMenu} from './BrowserDevMenu'
import {browserFileSharing} from './browserFileSharing'
import {BrowserNotifications} from './BrowserNotifications'
import {BrowserRouteMap} from './BrowserRouteMap'
import {keepCoveredScreenLayout} from './keepCoveredScreenLayout'

/** Each tab has its own state, which survives a reload. */
const tabStorage: KeyValueStorage = {
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key)
}

export const browserHost: DevHost = {
  services: {
    storage: tabStorage,
    fileSharing: browserFileSharing,
    notifications: new BrowserNotifications(),
    snapshotPublisher: new FakeSnapshotPublisher(),
    RouteMap: BrowserRouteMap,
    DateTimePicker: BrowserDateTimePicker
  },
  DevMenu: BrowserDevMenu,

  prepareApp(services) {
    keepCoveredScreenLayout()
    Object.assign(globalThis, {readTimer, services})
  },

  /** Removes the parameters from the address, where the navigator would read them as route parameters. */
  async takeLaunchRequest() {
    const url = new URL(location.href)
    const entries = [...url.searchParams].filter(([name, value]) => isLaunchParameter(name, value))
    if (entries.length === 0) return null
    entries.forEach(([name, value]) => url.searchParams.delete(name, value))
    history.replaceState(null, '', url)
    return Object.fromEntries(entries)
  },

  requestLaunch: async parameters => location.assign(`/?${new URLSearchParams(parameters)}`),
  clearStorage: async () => sessionStorage.clear()
}
