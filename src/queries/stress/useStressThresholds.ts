import type {UseQueryResult} from '@tanstack/react-query'

import type {StressThresholds} from '@data/models/stress'
import {HealthStoreError} from '@service/healthStore/HealthStoreError'

import type {HealthContext} from '../core/healthContext'
import {useHealthQuery} from '../core/useHealthQuery'
import {loadStressThresholds} from './loadStressInputs'

/** The thresholds need no heart rate samples, but no alert can fire without them. */
async function loadUsableThresholds(context: HealthContext): Promise<StressThresholds | null> {
  const {deniedReadTypes} = await context.reader.getAccessStatus()
  if (deniedReadTypes.includes('heartRate'))
    throw new HealthStoreError('notGranted', 'Read access to heartRate is denied.')
  return loadStressThresholds(context, context.today)
}

export function useStressThresholds(): UseQueryResult<StressThresholds | null> {
  return useHealthQuery(['stressThresholds'], loadUsableThresholds)
}
