import type {KeyValueStorage} from '@service/storage/KeyValueStorage'

const RETRY_DELAY_MS = 3000

/**
 * Stands between redux-persist and the phone's storage. redux-persist treats a failed read as empty state and drops
 * a failed write, and either would lose settings. Here a failed read fails `preload`, and a failed write is retried.
 */
export class BufferedStorage implements KeyValueStorage {
  private readonly storage: KeyValueStorage
  private readonly values = new Map<string, string | null>()
  private readonly unsavedKeys = new Set<string>()
  private readonly failureListeners = new Set<() => void>()
  private lastSave: Promise<boolean> = Promise.resolve(true)
  private retryTimer?: ReturnType<typeof setTimeout>

  constructor(storage: KeyValueStorage) {
    this.storage = storage
  }

  async preload(keys: string[]): Promise<void> {
    await Promise.all(keys.map(async key => this.values.set(key, await this.storage.getItem(key))))
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null
  }

  setItem(key: string, value: string): Promise<void> {
    return this.updateValue(key, value)
  }

  removeItem(key: string): Promise<void> {
    return this.updateValue(key, null)
  }

  /** `listener` runs once for each run of consecutive failures. Returns the function that unsubscribes it. */
  subscribeToFailures(listener: () => void): () => void {
    this.failureListeners.add(listener)
    return () => this.failureListeners.delete(listener)
  }

  /** Writes every unsaved value after the writes in progress. Resolves to false when one of them fails. */
  save(): Promise<boolean> {
    this.lastSave = this.lastSave.then(async wasSaved => {
      clearTimeout(this.retryTimer)
      const results = await Promise.all([...this.unsavedKeys].map(key => this.writeValue(key)))
      const isSaved = results.every(Boolean)
      if (!isSaved) this.retryTimer = setTimeout(() => this.save(), RETRY_DELAY_MS)
      if (!isSaved && wasSaved) this.failureListeners.forEach(listener => listener())
      return isSaved
    })
    return this.lastSave
  }

  private async updateValue(key: string, value: string | null): Promise<void> {
    if (this.values.get(key) === value) return
    this.values.set(key, value)
    this.unsavedKeys.add(key)
    await this.save()
  }

  private async writeValue(key: string): Promise<boolean> {
    const value = this.values.get(key) ?? null
    this.unsavedKeys.delete(key)
    try {
      await (value === null ? this.storage.removeItem(key) : this.storage.setItem(key, value))
      return true
    } catch {
      this.unsavedKeys.add(key)
      return false
    }
  }
}
