import type {Metadata, RecordResult, RecordType} from 'react-native-health-connect'

import {HOUR_MS} from '@data/models/time'
import type {SeriesPoint, SeriesType, Workout} from '@data/models/workout'

import {pickSourceSeries, selectSeriesPoints, type SourceSeriesPoint} from '../common/workouts'
import {readOptional} from '../HealthStoreError'
import type {HealthConnectClient} from './HealthConnectClient'
import {padRange, readRecords} from './records'
import {SAMPLE_MAPPINGS} from './sampleMappings'
import {toSourceFields} from './sourceNames'
import {parseInstant, parseInterval} from './timeRange'
import {readWorkout} from './workouts'

/** Apps that batch their readings write up to an hour per record. */
const SERIES_PADDING_MS = HOUR_MS

function toInstantPoints<T extends {time: string}>(samples: T[], getValue: (sample: T) => number): SeriesPoint[] {
  return samples.map(sample => ({...parseInstant(sample), value: getValue(sample)}))
}

function readPoints(client: HealthConnectClient, workout: Workout, type: SeriesType): Promise<SourceSeriesPoint[]> {
  // A distance record that starts before the workout, such as a day's total, is not part of it.
  const range = type === 'distance' ? workout : padRange({...workout, end: workout.end + 1}, SERIES_PADDING_MS)

  async function read<T extends RecordType>(
    recordType: T,
    toPoints: (record: RecordResult<T>) => SeriesPoint[]
  ): Promise<SourceSeriesPoint[]> {
    const records = await readOptional(readRecords(client, recordType, range), [])
    return records.flatMap(record => {
      const {sourceId} = toSourceFields((record as {metadata?: Metadata}).metadata)
      return toPoints(record).map(point => ({...point, sourceId}))
    })
  }

  switch (type) {
    case 'heartRate':
      return read('HeartRate', SAMPLE_MAPPINGS.heartRate.toValues)
    case 'distance':
      return read('Distance', record => [{...parseInterval(record), value: record.distance.inMeters}])
    case 'speed':
      return read('Speed', ({samples}) => toInstantPoints(samples, sample => sample.speed.inMetersPerSecond))
    case 'power':
      return read('Power', ({samples}) => toInstantPoints(samples, sample => sample.power.inWatts))
    case 'cadence':
      return workout.activityType === 'cycling'
        ? read('CyclingPedalingCadence', ({samples}) => toInstantPoints(samples, sample => sample.revolutionsPerMinute))
        : read('StepsCadence', ({samples}) => toInstantPoints(samples, sample => sample.rate))
  }
}

/** Heart rate may come from another app, such as a chest strap's. The other series belong to the workout's source. */
export async function getWorkoutSeries(
  client: HealthConnectClient,
  workoutId: string,
  seriesType: SeriesType,
  listedWorkout?: Workout
): Promise<SeriesPoint[]> {
  const workout = listedWorkout ?? (await readWorkout(client, workoutId))
  if (!workout) return []
  const points = (await readPoints(client, workout, seriesType)).filter(
    point => seriesType === 'heartRate' || point.sourceId === workout.sourceId
  )
  return pickSourceSeries(selectSeriesPoints(points, seriesType, workout), workout.sourceId)
}
