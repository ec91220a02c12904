import type {RingGoals} from '@data/models/access'
import type {DayKey} from '@data/models/time'
import {listRingTypes} from '@domain/dashboard/ringTypes'
import {toDayRange} from '@domain/time/days'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import type {HealthContext} from '../core/healthContext'
import {loadIfGranted} from '../core/loadIfGranted'
import {loadDailyValues} from './loadDailyValues'

export interface ActivityRing {
  type: keyof RingGoals
  /** Null on a day without data, and without access. */
  value: number | null
  goal: number
  /** False when the goal comes from the settings, where the user can change it. */
  isStoreGoal: boolean
  isGranted: boolean
}

/** The three rings, outermost first. Rejects with `notGranted` only when all three are denied. */
export async function loadActivityRings(context: HealthContext, day: DayKey): Promise<ActivityRing[]> {
  const {reader, settings} = context
  const {unsupportedTypes} = await reader.getAccessStatus()

  const rings = await Promise.all(
    listRingTypes(unsupportedTypes).map(async type => {
      const [values, profile] = await Promise.all([
        loadIfGranted(loadDailyValues(context, type, toDayRange(day))),
        loadIfGranted(reader.getProfile())
      ])
      const storeGoal = profile?.ringGoals[type]
      return {
        type,
        value: values?.at(0)?.value ?? null,
        goal: storeGoal ?? settings.ringGoals[type],
        isStoreGoal: storeGoal !== undefined,
        isGranted: values !== null
      }
    })
  )

  if (rings.every(ring => !ring.isGranted)) throw new HealthStoreError('notGranted', 'Every ring type is denied.')
  return rings
}
