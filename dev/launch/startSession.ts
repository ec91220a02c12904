import type {DashboardConfig} from '@data/models/config'
import {type Clock, systemClock} from '@service/clock/Clock'
import type {Services} from '@service/services'
import {updateConfig} from '@store/configSlice'
import {setEntitlement} from '@store/entitlementSlice'
import {loadStore} from '@store/loadStore'
import {updateProfile} from '@store/profileSlice'

import {FakeBilling, LIFETIME_ENTITLEMENT} from '../fakes/FakeBilling'
import {FakeClock} from '../fakes/FakeClock'
import {FakeHealthStore} from '../health/FakeHealthStore'
import {createScenarioStore} from './createScenarioStore'
import {loadDataset} from './dataset'
import type {DevHost} from './DevHost'
import {type LaunchOptions, type LaunchParameters, parseLaunchOptions} from './launchOptions'
import {BILLING_SCENARIOS, getScenario} from './scenarios'

export interface DevSession {
  host: DevHost
  services: Services & {healthStore: FakeHealthStore; billing: FakeBilling}
}

/** What a dataset or a scenario decides. */
interface Setup {
  clock: Clock
  healthStore: FakeHealthStore
  config: Partial<DashboardConfig>
  showsOnboarding: boolean
  isPro: boolean
}

const PARAMETERS_KEY = 'dev:launchParameters'

async function loadSetup({dataset: datasetUrl, scenario = 'firstLaunch', time}: LaunchOptions): Promise<Setup> {
  if (datasetUrl) {
    const {currentTime, data, behavior, config} = await loadDataset(datasetUrl)
    const clock = new FakeClock(currentTime)
    return {
      clock,
      healthStore: new FakeHealthStore({clock, data, behavior}),
      config,
      showsOnboarding: false,
      isPro: true
    }
  }
  const clock = time === undefined ? systemClock : new FakeClock(time)
  const {showsOnboarding = false} = getScenario(scenario)
  return {clock, healthStore: createScenarioStore(scenario, clock), config: {}, showsOnboarding, isPro: false}
}

async function seedStore(services: Services, setup: Setup, options: LaunchOptions): Promise<void> {
  const {language, units, onboarding = setup.showsOnboarding, pro = setup.isPro} = options
  const store = await loadStore(services)
  store.dispatch(updateConfig({...setup.config, ...(language && {language}), ...(units && {units})}))
  store.dispatch(updateProfile({hasCompletedOnboarding: !onboarding}))
  if (pro) store.dispatch(setEntitlement(LIFETIME_ENTITLEMENT))
  await store.save()
}

/** A launch request starts from empty storage. Without one, the last parameters and the stored state continue. */
export async function startSession(host: DevHost): Promise<DevSession> {
  const {storage} = host.services
  const request = await host.takeLaunchRequest()
  const parameters: LaunchParameters = request ?? JSON.parse((await storage.getItem(PARAMETERS_KEY)) ?? '{}')
  const options = parseLaunchOptions(parameters)
  const setup = await loadSetup(options)
  const {clock, healthStore} = setup
  const billing = new FakeBilling(clock, options.billing && BILLING_SCENARIOS[options.billing])
  const services = {...host.services, clock, healthStore, billing}

  if (request) {
    await host.clearStorage()
    await storage.setItem(PARAMETERS_KEY, JSON.stringify(request))
    await seedStore(services, setup, options)
  }
  // The fake keeps no purchases of its own, so it resumes from the entitlement that the app cached.
  billing.configure({entitlement: (await loadStore(services)).getState().entitlement.cached})
  host.prepareApp?.(services)
  return {host, services}
}
