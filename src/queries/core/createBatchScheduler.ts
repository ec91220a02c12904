type Callback = () => void

/** The scheduler runs a callback in the next timer task, together with all others that it receives until then. */
export function createBatchScheduler(): (callback: Callback) => void {
  const pendingCallbacks: Callback[] = []

  function runPendingCallbacks(): void {
    for (const callback of pendingCallbacks.splice(0)) callback()
  }

  return callback => {
    if (pendingCallbacks.length === 0) setTimeout(runPendingCallbacks, 0)
    pendingCallbacks.push(callback)
  }
}
