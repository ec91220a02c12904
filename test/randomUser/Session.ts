import {Platform} from 'react-native'
import {least} from 'd3-array'

import {DEFAULT_CONFIG} from '@data/models/config'
import {METRIC_TYPES} from '@data/models/metric'
import {serializeConfig} from '@domain/configFile/configFile'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import {createFakeServices, REFERENCE_TIME} from '../../dev/fakes/createFakeServices'
import {FakeStorage} from '../../dev/fakes/FakeStorage'
import {GeneratedHistory} from '../../dev/generator/GeneratedHistory'
import {Random} from '../../dev/generator/Random'
import {layOutFocusedScreen} from '../focusedScreen'
import {relaunchApp, renderApp} from '../renderApp'
import {createDatedSamples, DATED_TYPES} from './datedValues'

const HISTORY_DAY_COUNT = 45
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
  services = createFakeServices({
    history: new GeneratedHistory(REFERENCE_TIME, HISTORY_DAY_COUNT),
    behavior: {platform: Platform.OS === 'ios' ? 'healthKit' : 'healthConnect'}
  })
  readonly isPro: boolean
  readonly random: Random
  store
  screen
  /** From a fault until the next recovery. */
  hasFault = false
  /** While true, a sample is written but its call rejects. */
  losesWriteResponses = false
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
    const {healthStore, fileSharing} = this.services
    fileSharing.pickedText = serializeConfig(IMPORTED_CONFIG)
    healthStore.removeSamples(({type}) => DATED_TYPES.includes(type))
    healthStore.addData({samples: createDatedSamples()})
    this.recordWrites()
  }

  /** Most cards start hidden, because rendering the dashboard is most of a run's time. */
  async launchApp() {
    const hiddenCards = METRIC_TYPES.filter(type => !DATED_TYPES.includes(type) && this.random.getBoolean(0.7))
    const config = {starMetric: 'steps', hiddenCards}
    const {store} = await renderApp({services: this.services, isPro: this.isPro, config})
    this.store = store
    this.savedUserState = selectUserState(store.getState())
    this.readScreen()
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

  private recordWrites() {
    const {healthStore} = this.services
    const saveSample = healthStore.saveSample.bind(healthStore)
    const saveEffort = healthStore.saveEffort.bind(healthStore)

    healthStore.saveSample = async sample => {
      const entry = `${this.screen.route.key} ${sample.type} ${sample.value}`
      await saveSample(sample)
      this.clientIdsByEntry.set(entry, new Set(this.clientIdsByEntry.get(entry)).add(sample.clientId))
      this.coverage.add('sample written')
      if (this.losesWriteResponses) throw new HealthStoreError('failed', 'The response to saveSample was lost.')
    }
    healthStore.saveEffort = async (workoutId, effort) => {
      await saveEffort(workoutId, effort)
      this.effortByWorkoutId.set(workoutId, effort)
    }
  }
}
