import type {TimeInterval} from './time'

/** `asleep` is sleep without a recorded stage. */
export type SleepStage = 'inBed' | 'awake' | 'asleep' | 'core' | 'deep' | 'rem'

export interface SleepInterval extends TimeInterval {
  stage: SleepStage
  sourceId: string
  sourceName: string
}
