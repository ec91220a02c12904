import {bucketMergedSamples, bucketSamples} from '@domain/samples/bucketSamples'
import {isPlausibleValue} from '@domain/samples/plausibility'
import {sortByStart} from '@domain/time/intervals'

import {EditableHistory} from '../../dev/health/EditableHistory'
import type {FakeHealthStoreOptions} from '../../dev/health/FakeHealthStore'
import {getSampleId} from '../../dev/health/records'

export const APP_ID = 'app.tidemark'

/** A double holds the same data as the fake store, including a generated history. */
export type DoubleOptions = Omit<FakeHealthStoreOptions, 'behavior'>

/** The contents of a platform's store, and the behavior that both platforms share. */
export class DoubleHistory extends EditableHistory {
  private readonly versionsByClientId = new Map<string, number>()
  private writeCount = 0

  /** A generated history ends at the clock. `data` does not, since a real store can hold records from the future. */
  constructor({clock, history, data = {}}: DoubleOptions) {
    super({now: () => Infinity}, history && new EditableHistory(clock, history))
    this.add({...data, sources: [...(data.sources ?? []), {id: APP_ID, name: 'Tidemark'}]})
  }

  getSourceName(sourceId) {
    return this.sources.find(({id}) => id === sourceId).name
  }

  /** Includes the heart rate that a workout holds as its own series. */
  listAllSamples(type, from, to) {
    const samples = this.listSamples(type, Math.max(from, this.start), to)
    if (type !== 'heartRate') return samples
    const keys = new Set(samples.map(({sourceId, start}) => `${sourceId}-${start}`))
    const workoutSamples = this.listRecordedWorkouts(from, to)
      .flatMap(({sourceId, series}) => (series?.heartRate ?? []).map(point => ({...point, type, sourceId})))
      .filter(({sourceId, start, end}) => end >= from && start < to && !keys.has(`${sourceId}-${start}`))
    return sortByStart([...samples, ...workoutSamples])
  }

  listRecordedWorkouts(from, to) {
    return this.listWorkouts(Math.max(from, this.start), to).map(({id}) => this.findWorkout(id))
  }

  /** The platform's own aggregation: per source, or merged over `sourceIds` in the order of the sources. */
  aggregate(type, from, to, interval, {isMerged, sourceIds = []}) {
    const samples = this.listSamples(type, Math.max(from - 1, this.start), to).filter(
      ({value, sourceId}) => isPlausibleValue(type, value) && (sourceIds.length === 0 || sourceIds.includes(sourceId))
    )
    const mergeOrder = this.sources.map(({id}) => id)
    const buckets = isMerged
      ? bucketMergedSamples(type, samples, interval, mergeOrder)
      : bucketSamples(type, samples, interval)
    return buckets.filter(({start, end}) => end > from && start < to)
  }

  /** A sample replaces the one with its client id only when its version is higher. */
  write({type, value, time, clientId, version}) {
    if (clientId !== undefined) {
      if (version <= this.versionsByClientId.get(clientId)) return
      this.versionsByClientId.set(clientId, version)
      this.removeSamples(sample => sample.clientId === clientId)
    }
    const id = `written-${++this.writeCount}`
    this.add({samples: [{id, type, value, start: time, end: time, sourceId: APP_ID, clientId}]})
  }

  /** An app can delete only its own samples. */
  deleteOwnSamples(type, matchesId) {
    this.removeSamples(sample => sample.type === type && sample.sourceId === APP_ID && matchesId(getSampleId(sample)))
  }
}
