import type {KeyValueStorage} from '@service/storage/KeyValueStorage'

export class FakeStorage implements KeyValueStorage {
  readonly items: Map<string, string>
  /** While set, writes reject with it and change nothing. */
  writeError: Error | null = null

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items))
  }

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.writeError) throw this.writeError
    this.items.set(key, value)
  }

  async removeItem(key: string): Promise<void> {
    if (this.writeError) throw this.writeError
    this.items.delete(key)
  }
}
