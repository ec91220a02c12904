import {DAY_MS, MINUTE_MS} from '@data/models/time'

import {REFERENCE_TIME} from '../dev/fakes/createFakeServices'

export function createSample(type, time, value, sourceId = 'watch') {
  return {type, value, start: time, end: time, sourceId}
}

/** Ten earlier days with an HRV of 60 ms and a resting heart rate of 55 bpm: the thresholds are 45 ms and 75 bpm. */
export function createBaselineSamples() {
  return Array.from({length: 10}, (_, index) => REFERENCE_TIME - (index + 1) * DAY_MS).flatMap(time => [
    createSample('hrv', time, 60),
    createSample('restingHR', time, 55)
  ])
}

/** Adds an HRV drop with a raised heart rate, a minute before the clock's time. */
export function addHrvDrop({healthStore, clock}, sourceId) {
  const time = clock.now() - MINUTE_MS
  healthStore.addData({
    samples: [createSample('hrv', time, 30, sourceId), createSample('heartRate', time, 90, sourceId)]
  })
}
