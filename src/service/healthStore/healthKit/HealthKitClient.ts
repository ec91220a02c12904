import type {
  AuthorizationRequestStatus,
  ObjectTypeIdentifier,
  SampleTypeIdentifierWriteable
} from '@kingstinct/react-native-healthkit'

import {READ_TYPES} from '@data/models/access'
import {SECOND_MS} from '@data/models/time'

import {getHealthErrorCode, HealthStoreError} from '../HealthStoreError'
import {toHealthStoreError} from './errors'
import type {HealthKitDependencies, HealthKitLibrary} from './HealthKitLibrary'
import {listReadIdentifiers} from './identifiers'

const ALREADY_REQUESTED: AuthorizationRequestStatus = 2
const REOPEN_DELAY_MS = SECOND_MS

type LibraryCall<T> = (library: HealthKitLibrary) => Promise<T> | T

/** The adapter's only way to the library. It translates errors, and lets no query precede its permission request. */
export class HealthKitClient {
  readonly dependencies: HealthKitDependencies
  private supportedIdentifiers?: ObjectTypeIdentifier[]
  /** HealthKit never forgets a request, so a positive answer stays valid. */
  private readonly requestChecks = new Map<string, Promise<boolean>>()

  constructor(dependencies: HealthKitDependencies) {
    this.dependencies = dependencies
  }

  getTime(): number {
    return this.dependencies.clock.now()
  }

  /** The identifiers that the app uses and this iOS version has. Empty on a device without HealthKit. */
  listSupportedIdentifiers(): ObjectTypeIdentifier[] {
    if (!this.supportedIdentifiers) {
      const {library} = this.dependencies
      const identifiers = listReadIdentifiers(READ_TYPES)
      const availability = library.isHealthDataAvailable() ? library.areObjectTypesAvailable(identifiers) : {}
      this.supportedIdentifiers = identifiers.filter(identifier => availability[identifier])
    }
    return this.supportedIdentifiers
  }

  isAvailable(): boolean {
    return this.listSupportedIdentifiers().length > 0
  }

  isSupported(identifier: ObjectTypeIdentifier): boolean {
    return this.listSupportedIdentifiers().includes(identifier)
  }

  async call<T>(operation: string, run: LibraryCall<T>): Promise<T> {
    if (!this.isAvailable()) throw new HealthStoreError('unavailable', `HealthKit ${operation} failed: no health data`)
    try {
      return await run(this.dependencies.library)
    } catch (error) {
      throw toHealthStoreError(operation, error)
    }
  }

  async requestAuthorization(toRead: ObjectTypeIdentifier[], toShare: SampleTypeIdentifierWriteable[]): Promise<void> {
    const types = {
      toRead: toRead.filter(identifier => this.isSupported(identifier)),
      toShare: toShare.filter(identifier => this.isSupported(identifier))
    }
    await this.call('requestAuthorization', library => library.requestAuthorization(types))
    this.requestChecks.clear()
  }

  isEverythingRequested(): Promise<boolean> {
    return this.checkRequestStatus(this.listSupportedIdentifiers())
  }

  /** An iOS update can add a type, so one unrequested type must not block the others. */
  async isRequested(identifier: ObjectTypeIdentifier): Promise<boolean> {
    return (await this.isEverythingRequested()) || this.checkRequestStatus([identifier])
  }

  /** Runs a query of `identifier`. A type that this iOS version lacks has no rows. */
  async read<Row>(identifier: ObjectTypeIdentifier, query: LibraryCall<readonly Row[]>): Promise<readonly Row[]> {
    if (this.isAvailable() && !this.isSupported(identifier)) return []
    const operation = `query of ${identifier}`
    if (!(await this.isRequested(identifier))) {
      throw new HealthStoreError('notGranted', `HealthKit ${operation} failed: access was not requested`)
    }
    try {
      return await this.call(operation, query)
    } catch (error) {
      if (!(await this.isStoreReopening(error))) throw error
      await new Promise(resolve => setTimeout(resolve, REOPEN_DELAY_MS))
      return this.call(operation, query)
    }
  }

  /** The store reports itself locked for a moment after launch, although the phone is unlocked. */
  private async isStoreReopening(error: unknown): Promise<boolean> {
    if (getHealthErrorCode(error) !== 'locked') return false
    return this.call('isProtectedDataAvailable', library => library.isProtectedDataAvailableAsync())
  }

  private checkRequestStatus(toRead: ObjectTypeIdentifier[]): Promise<boolean> {
    const key = toRead.join()
    let check = this.requestChecks.get(key)
    if (!check) {
      check = this.call('getRequestStatus', library => library.getRequestStatusForAuthorization({toRead})).then(
        status => status === ALREADY_REQUESTED,
        (error: unknown) => {
          this.requestChecks.delete(key)
          throw error
        }
      )
      this.requestChecks.set(key, check)
    }
    return check
  }
}
