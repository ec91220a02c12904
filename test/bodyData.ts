import {createFakeServices} from '../dev/fakes/createFakeServices'
import {createSample, getTime} from './healthRecords'
import {enterText} from './pressControl'

const SOURCES = [
  {id: 'scale', name: 'Smart Scale'},
  {id: 'phone', name: 'Phone'}
]

/** A sample of the scale, unless `sourceId` says otherwise. */
export function createMeasurement(type, value, daysAgo, {timeOfDay, sourceId = 'scale'} = {}) {
  return createSample(type, value, getTime(daysAgo, timeOfDay), sourceId)
}

/** Fakes whose store holds `samples` of other apps and `ownSamples` that Tidemark wrote. */
export async function createBodyServices({samples = [], ownSamples = [], behavior = {}} = {}) {
  const services = createFakeServices({data: {sources: SOURCES, samples}})
  for (const [index, {type, value, end}] of ownSamples.entries()) {
    await services.healthStore.saveSample({clientId: `own-${index}`, type, value, time: end})
  }
  services.healthStore.configure(behavior)
  return services
}

export function listStoredSamples({healthStore, clock}, type = 'weight') {
  return healthStore.query(type, 0, clock.now() + 1)
}

export const enterMeasurement = text => enterText('measurement-input', text)
