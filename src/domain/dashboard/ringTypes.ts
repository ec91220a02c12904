import type {ReadType, RingGoals} from '@data/models/access'

/** The three rings, outermost first. Steps replace stand hours on a platform without them. */
export function listRingTypes(unsupportedTypes: readonly ReadType[]): (keyof RingGoals)[] {
  return ['activeEnergy', 'exerciseMin', unsupportedTypes.includes('standHours') ? 'steps' : 'standHours']
}
