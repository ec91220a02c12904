import {READ_TYPES} from '@data/models/access'
import {NO_ENTITLEMENT} from '@data/models/entitlement'
import {DAY_MS} from '@data/models/time'

import {LIFETIME_ENTITLEMENT} from '../../dev/fakes/FakeBilling'
import {advanceTime, returnToForeground} from '../renderApp'

/** Longer than the app's read timeout. */
const STALL_MS = 90_000
const MAX_RESPONSE_DELAY_MS = 1500
const READ_ERRORS = ['failed', 'locked', 'rateLimited']

const NO_FAULTS = {
  availability: 'available',
  deniedReadTypes: [],
  deniedWriteTypes: [],
  readError: null,
  writeError: null,
  delayMs: 0,
  historyStart: null
}

function pickReadTypes(random) {
  return random.getBoolean(0.3) ? 'all' : READ_TYPES.filter(() => random.getBoolean(0.3))
}

/** Each changes the fakes until the next recovery, so that faults overlap. */
export const FAULTS = {
  'reads fail': ({services, random}) =>
    services.healthStore.configure({readError: random.pickItem(READ_ERRORS), failingTypes: pickReadTypes(random)}),
  'reads stall': ({services, random}) =>
    services.healthStore.configure({delayMs: () => (random.getBoolean(0.1) ? STALL_MS : 0)}),
  'reads answer out of order': ({services, random}) =>
    services.healthStore.configure({delayMs: () => Math.round(random.getUniform(0, MAX_RESPONSE_DELAY_MS))}),
  'access is revoked': ({services, random}) =>
    services.healthStore.configure({
      deniedReadTypes: pickReadTypes(random),
      deniedWriteTypes: random.getBoolean(0.5) ? 'all' : []
    }),
  'permission requests fail': session => (session.failsAccessRequests = true),
  'the store is unavailable': ({services}) => services.healthStore.configure({availability: 'unavailable'}),
  'the history is limited': ({services}) =>
    services.healthStore.configure({historyStart: services.clock.now() - 5 * DAY_MS}),
  'Pro ends': ({services}) => services.billing.configure({entitlement: NO_ENTITLEMENT}),
  'writes fail': ({services}) => services.healthStore.configure({writeError: 'failed'}),
  'write responses are lost': session => (session.losesWriteResponses = true),
  'storage writes fail': ({services}) => (services.storage.writeError = new Error('The disk is full.')),
  'billing and sharing fail': ({services}) => {
    services.billing.configure({isReachable: false})
    services.fileSharing.error = new Error('The share sheet failed.')
  }
}

/** The user changes these in the system settings, and so has left the app. */
const ACCESS_FAULT_NAMES = ['access is revoked', 'the history is limited']

export async function startFault(session, log) {
  const name = session.pickLeastUsed(Object.keys(FAULTS))
  log(name)
  session.coverage.add(name)
  session.hasFault = true
  FAULTS[name](session)
  if (session.random.getBoolean(0.5) || ACCESS_FAULT_NAMES.includes(name)) await returnToForeground()
}

/** Ends every fault, lets stalled calls and retries finish, and returns to the app. */
export async function recoverFromFaults(session) {
  const {healthStore, storage, billing, fileSharing} = session.services
  healthStore.configure(NO_FAULTS)
  billing.configure({isReachable: true, ...(session.isPro && {entitlement: LIFETIME_ENTITLEMENT})})
  storage.writeError = null
  fileSharing.error = null
  session.losesWriteResponses = false
  session.failsAccessRequests = false
  await returnToForeground()
  await advanceTime(STALL_MS)
  session.hasFault = false
}
