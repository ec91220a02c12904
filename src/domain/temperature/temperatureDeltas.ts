import {group, mean, median, rollups} from 'd3-array'

import type {HealthSample} from '@data/models/sample'
import {getPrecedingRange, isDayInRange, toDayKey} from '@domain/time/days'

export const TEMPERATURE_BASELINE_NIGHTS = 30
const MIN_BASELINE_NIGHTS = 5

function toSourceDeltas(samples: HealthSample[]): HealthSample[] {
  const nights = rollups(
    samples,
    nightSamples => mean(nightSamples, sample => sample.value),
    sample => toDayKey(sample.end)
  )

  return samples.flatMap(sample => {
    const baselineRange = getPrecedingRange(toDayKey(sample.end), TEMPERATURE_BASELINE_NIGHTS)
    const baselineNights = nights.filter(([day]) => isDayInRange(day, baselineRange))
    const baseline = median(baselineNights, ([, temperature]) => temperature)
    if (baseline === undefined || baselineNights.length < MIN_BASELINE_NIGHTS) return []
    return {...sample, value: sample.value - baseline}
  })
}

/**
 * Turns absolute wrist temperatures into differences from the median of the previous 30 nights. Sensors differ by
 * more than the signal, so each source has its own baseline. A night with fewer than 5 baseline nights is left out.
 */
export function toTemperatureDeltas(absoluteSamples: readonly HealthSample[]): HealthSample[] {
  return [...group(absoluteSamples, sample => sample.sourceId).values()].flatMap(toSourceDeltas)
}
