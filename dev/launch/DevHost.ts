import type {ComponentType} from 'react'

import type {Services} from '@service/services'

import type {LaunchParameters} from './launchOptions'

export interface DevMenuItem {
  name: string
  callback: () => void
}

/** What differs between a phone's development build and the browser preview. */
export interface DevHost {
  services: Omit<Services, 'healthStore' | 'billing' | 'clock'>
  DevMenu: ComponentType<{items: DevMenuItem[]}>
  /** Returns, once, the parameters that ask for a fresh start. Null continues with the stored state. */
  takeLaunchRequest(): Promise<LaunchParameters | null>
  /** Reloads the app with a launch request. */
  requestLaunch(parameters: LaunchParameters): Promise<void>
  clearStorage(): Promise<void>
  /** The host's start-up work, including that of the production entry where the host can run it. */
  prepareApp?(services: Services): void
}
