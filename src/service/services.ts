import {type ComponentType, createContext, useContext} from 'react'

import type {Billing} from './billing/Billing'
import type {Clock} from './clock/Clock'
import type {DateTimePicker} from './dateTimePicker/DateTimePicker'
import type {FileSharing} from './fileSharing/FileSharing'
import type {HealthStore} from './healthStore/HealthStore'
import type {Notifications} from './notifications/Notifications'
import type {RouteMapProps} from './routeMap/RouteMapProps'
import type {SnapshotPublisher} from './snapshotPublisher/SnapshotPublisher'
import type {KeyValueStorage} from './storage/KeyValueStorage'

/** Everything that the app takes from the phone. An entry point creates it and hands it to `App`. */
export interface Services {
  healthStore: HealthStore
  billing: Billing
  clock: Clock
  storage: KeyValueStorage
  fileSharing: FileSharing
  notifications: Notifications
  snapshotPublisher: SnapshotPublisher
  DateTimePicker: DateTimePicker
  RouteMap: ComponentType<RouteMapProps>
}

export const ServicesContext = createContext<Services | null>(null)

export function useServices(): Services {
  const services = useContext(ServicesContext)
  if (!services) throw new Error('useServices was called outside ServicesContext.')
  return services
}
