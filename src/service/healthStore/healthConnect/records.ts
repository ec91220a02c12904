import type {ReadRecordsOptions, ReadRecordsResult, RecordResult, RecordType} from 'react-native-health-connect'

import {DAY_MS, type TimeInterval} from '@data/models/time'

import {getNativeCode} from './errors'
import type {HealthConnectClient} from './HealthConnectClient'
import {readWithinHistory} from './historyLimit'
import {toTimeRangeFilter} from './timeRange'

const MAX_PAGE_SIZE = 5000

/** The separate Health Connect app reports an unsupported operation, and Android 14 an unsupported record type. */
function isUnsupportedTypeError(error: unknown): boolean {
  return getNativeCode(error) === 'SDK_VERSION_ERROR' || /unsupported record type/i.test(String(error))
}

/** The library throws on a key whose value is null or undefined, so `options` must omit the unused ones. */
function readPage<T extends RecordType>(
  client: HealthConnectClient,
  recordType: T,
  options: ReadRecordsOptions
): Promise<ReadRecordsResult<T>> {
  return client.read(`read of ${recordType}`, library =>
    library.readRecords(recordType, options).catch((error: unknown) => {
      // Older providers lack skin temperature, and the library has no feature check.
      if (recordType === 'SkinTemperature' && isUnsupportedTypeError(error)) return {records: []}
      throw error
    })
  )
}

/** Every record that starts in `range`. */
export function readRecords<T extends RecordType>(
  client: HealthConnectClient,
  recordType: T,
  range: TimeInterval
): Promise<RecordResult<T>[]> {
  return readWithinHistory(client, range, async readableRange => {
    const options = {timeRangeFilter: toTimeRangeFilter(readableRange), pageSize: MAX_PAGE_SIZE}
    let page = await readPage(client, recordType, options)
    const pages = [page]
    // The last page's token is null, or an empty string on Android 13.
    while (page.pageToken) {
      page = await readPage(client, recordType, {...options, pageToken: page.pageToken})
      pages.push(page)
    }
    return pages.flatMap(({records}) => records)
  })
}

/** The newest `count` records that start in `range`. */
export function readNewestRecords<T extends RecordType>(
  client: HealthConnectClient,
  recordType: T,
  range: TimeInterval,
  count: number,
  dataOrigins: string[] = []
): Promise<RecordResult<T>[]> {
  return readWithinHistory(client, range, async readableRange => {
    const timeRangeFilter = toTimeRangeFilter(readableRange)
    const options = {timeRangeFilter, dataOriginFilter: dataOrigins, ascendingOrder: false, pageSize: count}
    return (await readPage(client, recordType, options)).records
  })
}

/** A filter matches an interval record by its start, so reading the ones that overlap `range` starts earlier. */
export function padRange(range: TimeInterval, paddingMs = DAY_MS): TimeInterval {
  return {start: range.start - paddingMs, end: range.end}
}
