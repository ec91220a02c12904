import type {RecordResult} from 'react-native-health-connect'

import type {SleepInterval, SleepStage} from '@data/models/sleep'
import type {TimeInterval} from '@data/models/time'

import {selectInRange} from '../common/samples'
import type {HealthConnectClient} from './HealthConnectClient'
import {padRange, readRecords} from './records'
import {toSourceFields} from './sourceNames'
import {parseInterval} from './timeRange'

/** By `SleepSessionRecord.STAGE_TYPE`. 3 is out of bed and 7 is awake in bed. 0, unknown, counts as unstaged sleep. */
const STAGES: Partial<Record<number, SleepStage>> = {
  1: 'awake',
  2: 'asleep',
  3: 'awake',
  4: 'core',
  5: 'deep',
  6: 'rem',
  7: 'awake'
}

function toSleepIntervals(session: RecordResult<'SleepSession'>): SleepInterval[] {
  const source = toSourceFields(session.metadata)
  const {stages = []} = session
  if (stages.length === 0) return [{stage: 'asleep', ...parseInterval(session), ...source}]
  return stages.map(stage => ({stage: STAGES[stage.stage] ?? 'asleep', ...parseInterval(stage), ...source}))
}

export async function listSleepIntervals(client: HealthConnectClient, range: TimeInterval): Promise<SleepInterval[]> {
  const sessions = await readRecords(client, 'SleepSession', padRange(range))
  return selectInRange(sessions.flatMap(toSleepIntervals), range, client.getTime())
}
