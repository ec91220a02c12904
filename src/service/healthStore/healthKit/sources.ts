import type {BaseSample} from '@kingstinct/react-native-healthkit'

import type {ReadType} from '@data/models/access'
import type {HealthSource} from '@data/models/sample'
import type {TimeInterval} from '@data/models/time'

import type {HealthKitClient} from './HealthKitClient'
import type {HealthKitLibrary} from './HealthKitLibrary'
import {getIdentifier} from './identifiers'

type SourceProxy = Awaited<ReturnType<HealthKitLibrary['querySources']>>[number]

interface SampleOrigin extends TimeInterval {
  sourceId: string
  sourceName: string
}

/** When and by which source a sample or workout was recorded. */
export function toSampleOrigin(sample: Pick<BaseSample, 'startDate' | 'endDate' | 'sourceRevision'>): SampleOrigin {
  const {bundleIdentifier, name} = sample.sourceRevision.source
  return {
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    sourceId: bundleIdentifier,
    sourceName: name
  }
}

export function querySources(client: HealthKitClient, type: ReadType): Promise<readonly SourceProxy[]> {
  const identifier = getIdentifier(type)
  return client.read(identifier, library => library.querySources(identifier))
}

export async function listSources(client: HealthKitClient, type: ReadType): Promise<HealthSource[]> {
  const proxies = await querySources(client, type)
  // A renamed device appears once per name.
  const names = new Map(proxies.map(proxy => [proxy.bundleIdentifier, proxy.name]))
  return [...names].map(([id, name]) => ({id, name}))
}
