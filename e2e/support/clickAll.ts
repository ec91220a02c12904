import type {Page} from '@playwright/test'

/** A screenshot's `prepare` step that clicks each test id in turn. */
export function clickAll(...testIds: string[]) {
  return async (page: Page) => {
    for (const testId of testIds) await page.getByTestId(testId).click()
  }
}
