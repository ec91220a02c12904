import type {RootStackParamList} from '@navigation/types'
import type {EntryReference} from '@queries/body/useInitialSample'

/** A deep link passes `time` as a string, which may not be a valid time. */
export function parseEntryReference({
  clientId,
  time
}: RootStackParamList['LogMeasurement']): EntryReference | undefined {
  const parsedTime = new Date(Number(time)).getTime()
  return clientId && parsedTime >= 0 ? {clientId, time: parsedTime} : undefined
}
