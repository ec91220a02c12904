import type {Page} from '@playwright/test'

import type {LaunchParameters} from '../../dev/launch/launchOptions'

/** One screen or state. Each file in e2e/screenshots exports a list of them as `screenshots`. */
export interface Screenshot {
  /** The file name, without theme and extension. */
  name: string
  path: string
  parameters?: LaunchParameters
  /** The viewport's height in points, for a screen that is longer than a phone. */
  height?: number
  /** Brings the screen into the state to capture. It runs in every language, so it finds elements by test id. */
  prepare?: (page: Page) => Promise<unknown>
}
