import type {Clock} from '@service/clock/Clock'

import type {HealthStore} from './HealthStore'

/** The bundler resolves this to `createHealthStore.ios.ts` or `createHealthStore.android.ts`. */
export declare function createHealthStore(clock: Clock): HealthStore
