import path from 'node:path'

import {test} from './support/test'
import {waitUntilIdle} from './support/waitUntilIdle'

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'docs', 'screenshots')
const SCREENSHOTS = [
  {name: 'dashboard', screenPath: '/', theme: 'dark'},
  {name: 'readiness', screenPath: '/readiness', theme: 'dark'},
  {name: 'training-load', screenPath: '/training-load', theme: 'dark'},
  {name: 'workout', screenPath: '/workouts/run-2027-01-10', theme: 'dark'},
  {name: 'weight', screenPath: '/metrics/weight', theme: 'light'},
  {name: 'sleep', screenPath: '/metrics/sleep', theme: 'light'}
] as const

for (const {name, screenPath, theme} of SCREENSHOTS) {
  test(name, async ({page, openApp}) => {
    await page.emulateMedia({colorScheme: theme})
    await openApp(screenPath, {pro: '1'})
    await waitUntilIdle(page)
    await page.screenshot({path: path.join(OUTPUT_DIRECTORY, `${name}.png`)})
  })
}
