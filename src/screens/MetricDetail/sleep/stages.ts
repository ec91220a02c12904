import type {AccentColor} from '@data/models/appearance'
import type {SessionStage, SleepSession} from '@data/models/sleep'

export const STAGE_COLORS: Record<SessionStage, AccentColor> = {
  awake: 'energy',
  rem: 'body',
  core: 'sleep',
  deep: 'accent',
  asleep: 'sleep'
}

/** The rows of a session's chart and totals, top first. A staged night shows all four stages, even an empty one. */
export function listStages({hasStages, segments}: SleepSession): SessionStage[] {
  const hasStage = (stage: SessionStage): boolean => segments.some(segment => segment.stage === stage)
  if (!hasStages) return hasStage('awake') ? ['awake', 'asleep'] : ['asleep']
  return hasStage('asleep') ? ['awake', 'rem', 'core', 'deep', 'asleep'] : ['awake', 'rem', 'core', 'deep']
}
