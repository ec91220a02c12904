import {Platform} from 'react-native'

import {REFERENCE_TIME} from '../dev/fakes/createFakeServices'
import {GeneratedHistory} from '../dev/generator/GeneratedHistory'

/** Long enough for every baseline and score. */
const HISTORY_DAY_COUNT = 45

/** Options of `createFakeServices` for a generated history in the health store of the platform under test. */
export function createGeneratedStoreOptions(behavior = {}) {
  return {
    history: new GeneratedHistory(REFERENCE_TIME, HISTORY_DAY_COUNT),
    behavior: {platform: Platform.OS === 'ios' ? 'healthKit' : 'healthConnect', ...behavior}
  }
}
