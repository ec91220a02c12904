import {Platform} from 'react-native'
import {registerRootComponent} from 'expo'

import {DevRoot} from './DevRoot'
import type {DevHost} from './launch/DevHost'
import {startSession} from './launch/startSession'

/** Each host imports modules that do not load on the other. */
async function loadHost(): Promise<DevHost> {
  return Platform.OS === 'web'
    ? (await import('./browser/browserHost')).browserHost
    : (await import('./phone/phoneHost')).phoneHost
}

// The session starts outside React, because the system runs background tasks without rendering.
const pendingSession = loadHost().then(startSession)

registerRootComponent(() => <DevRoot pendingSession={pendingSession} />)
