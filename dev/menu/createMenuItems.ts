import {NO_ENTITLEMENT} from '@data/models/entitlement'
import {setEntitlement} from '@store/entitlementSlice'
import {loadStore} from '@store/loadStore'

import {LIFETIME_ENTITLEMENT} from '../fakes/FakeBilling'
import type {DevMenuItem} from '../launch/DevHost'
import {SCENARIO_NAMES} from '../launch/scenarios'
import type {DevSession} from '../launch/startSession'
import {simulateHrvDrop} from './simulateHrvDrop'

async function togglePro(services: DevSession['services']): Promise<void> {
  const store = await loadStore(services)
  const entitlement = store.getState().entitlement.cached.pro ? NO_ENTITLEMENT : LIFETIME_ENTITLEMENT
  services.billing.configure({entitlement})
  store.dispatch(setEntitlement(entitlement))
}

/** `remountApp` makes the app read the health store again. */
export function createMenuItems({host, services}: DevSession, remountApp: () => void): DevMenuItem[] {
  return [
    {name: 'Toggle Pro', callback: () => togglePro(services)},
    {
      name: 'Simulate an HRV drop',
      callback: () => simulateHrvDrop(services.healthStore, services.clock.now()).then(remountApp)
    },
    ...SCENARIO_NAMES.map(scenario => ({name: `Scenario: ${scenario}`, callback: () => host.requestLaunch({scenario})}))
  ]
}
