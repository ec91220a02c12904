import {RouteOutline} from '@components/RouteOutline'
import type {Services} from '@service/services'

import {FakeHealthStore, type FakeHealthStoreOptions} from '../health/FakeHealthStore'
import {FakeBilling} from './FakeBilling'
import {FakeClock} from './FakeClock'
import {FakeDateTimePicker} from './FakeDateTimePicker'
import {FakeFileSharing} from './FakeFileSharing'
import {FakeNotifications} from './FakeNotifications'
import {FakeSnapshotPublisher} from './FakeSnapshotPublisher'
import {FakeStorage} from './FakeStorage'

export interface FakeServices extends Services {
  healthStore: FakeHealthStore
  billing: FakeBilling
  clock: FakeClock
  storage: FakeStorage
  fileSharing: FakeFileSharing
  notifications: FakeNotifications
  snapshotPublisher: FakeSnapshotPublisher
  DateTimePicker: typeof FakeDateTimePicker
}

export interface FakeServicesOptions extends Partial<FakeServices>, Omit<FakeHealthStoreOptions, 'clock'> {
  /** The clock's initial time. */
  now?: number
}

/** A Sunday evening in Europe/Berlin, the time zone of tests and screenshots. */
export const REFERENCE_TIME = Date.parse('2027-01-10T18:00:00+01:00')

export function createFakeServices(options: FakeServicesOptions = {}): FakeServices {
  const {now = REFERENCE_TIME, clock = new FakeClock(now), history, data, behavior, ...overrides} = options
  return {
    clock,
    healthStore: new FakeHealthStore({clock, history, data, behavior}),
    billing: new FakeBilling(clock),
    storage: new FakeStorage(),
    fileSharing: new FakeFileSharing(),
    notifications: new FakeNotifications(),
    snapshotPublisher: new FakeSnapshotPublisher(),
    DateTimePicker: FakeDateTimePicker,
    RouteMap: RouteOutline,
    ...overrides
  }
}
