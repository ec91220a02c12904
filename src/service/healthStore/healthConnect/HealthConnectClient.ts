import pLimit from 'p-limit'

import {SECOND_MS} from '@data/models/time'

import {HealthStoreError} from '../HealthStoreError'
import {toHealthStoreError} from './errors'
import type {HealthConnectDependencies, HealthConnectLibrary} from './HealthConnectLibrary'

const RATE_LIMIT_BACKOFF_MS = 10 * SECOND_MS

type LibraryCall<T> = (library: HealthConnectLibrary) => Promise<T> | T

/** The adapter's only way to the library. It initializes it once, translates errors and backs off when rate limited. */
export class HealthConnectClient {
  readonly dependencies: HealthConnectDependencies
  /** As of the latest list of granted permissions. */
  canReadInBackground = false
  private initialization?: Promise<boolean>
  private backoffEnd = 0
  private readonly enqueueDialog = pLimit(1)

  constructor(dependencies: HealthConnectDependencies) {
    this.dependencies = dependencies
  }

  getTime(): number {
    return this.dependencies.clock.now()
  }

  async call<T>(operation: string, run: LibraryCall<T>): Promise<T> {
    if (this.getTime() < this.backoffEnd) {
      throw new HealthStoreError('rateLimited', `Health Connect ${operation} was skipped after a rate limit`)
    }
    try {
      await this.initialize()
      return await run(this.dependencies.library)
    } catch (nativeError) {
      const error = toHealthStoreError(operation, nativeError)
      if (error.code === 'rateLimited') this.backoffEnd = this.getTime() + RATE_LIMIT_BACKOFF_MS
      throw error
    }
  }

  /**
   * Without the background permission, a read that runs after the user left the app is refused or returns only this
   * app's records. Either would pass for denied or missing data, so it rejects with `locked` instead.
   */
  read<T>(operation: string, run: LibraryCall<T>): Promise<T> {
    return this.call(operation, run).finally(() => {
      if (this.dependencies.appState.currentState === 'background' && !this.canReadInBackground) {
        throw new HealthStoreError('locked', `Health Connect ${operation} failed: the app is in the background`)
      }
    })
  }

  /** Concurrent dialogs would receive each other's results, because the library sends them through one channel. */
  showDialog<T>(operation: string, run: LibraryCall<T>): Promise<T> {
    return this.enqueueDialog(() => this.call(operation, run))
  }

  /** A failure is not remembered, since the user can install Health Connect while the app runs. */
  private initialize(): Promise<boolean> {
    this.initialization ??= this.dependencies.library.initialize().catch((error: unknown) => {
      this.initialization = undefined
      throw error
    })
    return this.initialization
  }
}
