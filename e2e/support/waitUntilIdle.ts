import type {Page} from '@playwright/test'

const IDLE_MS = 600
const IDLE_TIMEOUT_MS = 15_000

/** Resolves once no element or text has changed for IDLE_MS. Attributes are ignored, since a spinner changes them. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({idleMs, timeoutMs}) => {
      await document.fonts.ready
      await new Promise((resolve, reject) => {
        let idleTimer = setTimeout(resolve, idleMs)
        new MutationObserver(() => {
          clearTimeout(idleTimer)
          idleTimer = setTimeout(resolve, idleMs)
        }).observe(document.body, {subtree: true, childList: true, characterData: true})
        setTimeout(() => reject(new Error(`The page was still changing after ${timeoutMs} ms.`)), timeoutMs)
      })
    },
    {idleMs: IDLE_MS, timeoutMs: IDLE_TIMEOUT_MS}
  )
}
