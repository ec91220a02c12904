import {expect, test as baseTest} from '@playwright/test'

import type {LaunchParameters} from '../../dev/launch/launchOptions'

interface Fixtures {
  /** Opens `path` from empty storage, by default with the full scenario at a fixed time. */
  openApp(path: string, parameters?: LaunchParameters): Promise<void>
}

/** `time` is a Sunday evening in Europe/Berlin. Workout ids and dates in flows and screenshots depend on it. */
const DEFAULT_PARAMETERS = {scenario: 'full', time: '2027-01-10T17:00:00Z'}

export const test = baseTest.extend<Fixtures>({
  // Fails any test during which the page throws or tries to reach another origin.
  page: async ({page, baseURL}, runTest) => {
    const violations: string[] = []
    page.on('pageerror', error => violations.push(`Page error: ${error.message}`))
    await page.route(
      url => url.origin !== new URL('/', baseURL).origin,
      route => {
        violations.push(`External request: ${route.request().url()}`)
        return route.abort()
      }
    )
    await runTest(page)
    expect(violations).toEqual([])
  },

  openApp: async ({page, baseURL}, runTest) => {
    await runTest(async (path, parameters) => {
      const url = new URL(path, baseURL)
      Object.entries({...DEFAULT_PARAMETERS, ...parameters}).forEach(entry => url.searchParams.append(...entry))
      await page.goto(url.href)
      await expect(page.locator('#root')).not.toBeEmpty()
    })
  }
})

export {expect}
