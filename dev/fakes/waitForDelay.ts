/** Sets no timer for a delay of 0, so that fakes answer under fake timers too. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise(resolve => setTimeout(resolve, delayMs))
}
