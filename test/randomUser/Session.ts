import {screen} from '@testing-library/react-native'
import {least} from 'd3-array'

import {DEFAULT_CONFIG} from '@data/models/config'
import {METRIC_TYPES} from '@data/models/metric'
import {serializeConfig} from '@domain/configFile/configFile'

import {createFakeServices} from '../../dev/fakes/createFakeServices'
import {FakeStorage} from '../../dev/fakes/FakeStorage'
import {Random} from '../../dev/generator/Random'
import {layOutFocusedScreen} from '../focusedScreen'
import {createGeneratedStoreOptions} from '../generatedStore'
import {relaunchApp, renderApp} from '../renderApp'
import {DATED_TYPES} from './datedValues'
import {createHealthData} from './healthData'
import {interceptHealthStore} from './interceptHealthStore'

const IMPORTED_CONFIG = {
  ...DEFAULT_CONFIG,
  starMetric: 'activeEnergy',
  units: 'imperial',
  language: 'ja',
  disabledSources: {hrv: ['watch']}
}

/** The stored state that only the user may change. */
export function selectUserState({config, profile, effortRatings}) {
  return JSON.parse(
    JSON.stringify({config, profile, effortRatings}, (key, value) => (key === '_persist' ? undefined : value))
  )
}

/** One run of the app under a random user: its fakes, what is on screen, and a record of what has happened. */
export class Session {
  services
  readonly isPro: boolean
  readonly random: Random
  store
  screen
  /** From a fault until the next recovery. */
  hasFault = false
  /** While true, a sample is written but its call rejects. */
  losesWriteResponses = false
  failsAccessRequests = false
  /** What has happened since the app was last installed. */
  installation
  /** The user state as of the last action during which storage was writable. */
  savedUserState
  /** The names of the screens, actions and outcomes that the run has reached. */
  readonly coverage = new Set<string>()
  /** The client ids under which each entry of a form was written. */
  readonly clientIdsByEntry = new Map<string, Set<string>>()
  /** The ratings that the health store has accepted. */
  readonly effortByWorkoutId = new Map<string, number>()
  private readonly useCounts = new Map<string, number>()

  constructor(seed: string, isPro: boolean) {
    this.isPro = isPro
    this.random = new Random(seed)
    const {history, behavior} = createGeneratedStoreOptions()
    this.services = createFakeServices({data: createHealthData(history), behavior})
    this.services.fileSharing.pickedText = serializeConfig(IMPORTED_CONFIG)
    interceptHealthStore(this)
  }

  /** Opens onboarding on empty storage. Most cards are hidden, because rendering the dashboard is most of a run's time. */
  async installApp(path = '/') {
    const hiddenCards = METRIC_TYPES.filter(type => !DATED_TYPES.includes(type) && this.random.getBoolean(0.7))
    const config = {starMetric: 'steps', hiddenCards}
    const services = {...this.services, storage: new FakeStorage()}
    this.installation = {hasAnsweredAccessRequest: false, readCount: 0}
    Object.assign(this, await renderApp({services, path, config, isPro: this.isPro, isFirstLaunch: true}))
    this.savedUserState = selectUserState(this.store.getState())
    this.readScreen()
  }

  async reinstallApp(path) {
    screen.unmount()
    await this.installApp(path)
  }

  /** The new process gets a copy of the storage, which the old one's pending retries cannot reach. */
  async relaunchApp(path) {
    const storage = this.copyStorage()
    storage.writeError = this.services.storage.writeError
    Object.assign(this, await relaunchApp({...this.services, storage}, path))
  }

  copyStorage() {
    return new FakeStorage(Object.fromEntries(this.services.storage.items))
  }

  readScreen() {
    this.screen = layOutFocusedScreen()
    this.coverage.add(this.screen.route?.name)
  }

  /** A random item among those that were picked least often, so that a short run reaches all of them. */
  pickLeastUsed(items, getKey = item => item) {
    const getUseCount = item => this.useCounts.get(getKey(item)) ?? 0
    const lowestCount = getUseCount(least(items, getUseCount))
    const item = this.random.pickItem(items.filter(candidate => getUseCount(candidate) === lowestCount))
    this.useCounts.set(getKey(item), lowestCount + 1)
    return item
  }
}
