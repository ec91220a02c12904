import {waitForDelay} from '../../dev/fakes/waitForDelay'

/** What an adapter has asked of its library: the name of each call, and the rows that the calls returned. */
export class LibraryUsage {
  calls: string[] = []
  rowCount = 0
  pendingCallCount = 0
  maxPendingCallCount = 0
  /** Delays each response, so that concurrent calls overlap as they do on a phone. */
  delayMs = 0

  reset() {
    this.calls = []
    this.rowCount = 0
    this.maxPendingCallCount = 0
  }

  /** Wraps each function of `library`, so that its calls and rows are counted. */
  track<Library extends object>(library: Library): Library {
    const trackedFunctions = Object.entries(library).map(([name, libraryFunction]) => [
      name,
      (...args: unknown[]) => {
        this.calls.push(name)
        const result = libraryFunction(...args)
        return result instanceof Promise ? this.trackResponse(result) : result
      }
    ])
    return Object.fromEntries(trackedFunctions)
  }

  private async trackResponse<Result>(response: Promise<Result>): Promise<Result> {
    this.maxPendingCallCount = Math.max(this.maxPendingCallCount, ++this.pendingCallCount)
    try {
      const [result] = await Promise.all([response, waitForDelay(this.delayMs)])
      this.rowCount += countRows(result)
      return result
    } finally {
      this.pendingCallCount--
    }
  }
}

/** The keys under which a result nests further rows. Each nested value counts as a row of its own. */
const NESTED_ROW_KEYS = ['samples', 'deltas', 'stages', 'locations', 'exerciseRoute', 'route']

function countRows(value: unknown): number {
  if (Array.isArray(value)) return value.reduce((count, item) => count + countRows(item), 0)
  if (typeof value !== 'object' || value === null) return 0
  if ('records' in value) return countRows(value.records)
  const nestedValues = Object.entries(value).filter(([key]) => NESTED_ROW_KEYS.includes(key))
  const ownRowCount = 'route' in value ? 0 : 1
  return ownRowCount + countRows(nestedValues.map(([, nestedValue]) => nestedValue))
}
