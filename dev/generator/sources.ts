import type {SampleType} from '@data/models/metric'
import type {HealthSource} from '@data/models/sample'

/** In the order in which the store merges them. */
export const SOURCES: HealthSource[] = [
  {id: 'watch', name: 'Watch'},
  {id: 'phone', name: 'Phone'},
  {id: 'ring', name: 'Ring'},
  {id: 'scale', name: 'Scale'},
  {id: 'bikeComputer', name: 'Bike Computer'}
]

/** The watch is the only source of every other type. */
export const SOURCE_IDS_BY_TYPE: Partial<Record<SampleType | 'sleep', string[]>> = {
  steps: ['watch', 'phone'],
  sleep: ['watch', 'phone', 'ring'],
  hrv: ['watch', 'ring'],
  weight: ['scale', 'phone'],
  bodyFat: ['scale'],
  height: ['phone']
}
