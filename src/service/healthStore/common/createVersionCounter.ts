import type {Clock} from '@service/clock/Clock'

/** Both stores replace a sample only with a higher version, so versions rise within a millisecond and across launches. */
export function createVersionCounter(clock: Clock): () => number {
  let version = 0
  return () => {
    version = Math.max(version + 1, clock.now())
    return version
  }
}
