import {MINUTE_MS} from '@data/models/time'

import {createBaseline, createSample} from './healthRecords'

/** Ten earlier days with an HRV of 60 ms and a resting heart rate of 55 bpm: the thresholds are 45 ms and 75 bpm. */
export function createStressBaseline() {
  return [...createBaseline('hrv', 60, 10, '18:00'), ...createBaseline('restingHR', 55, 10, '18:00')]
}

/** Adds an HRV drop with a raised heart rate, a minute before the clock's time. */
export function addHrvDrop({healthStore, clock}, sourceId) {
  const time = clock.now() - MINUTE_MS
  healthStore.addData({
    samples: [createSample('hrv', 30, time, sourceId), createSample('heartRate', 90, time, sourceId)]
  })
}
