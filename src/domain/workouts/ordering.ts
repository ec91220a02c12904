import type {RoutePoint, SeriesPoint} from '@data/models/workout'

// Store results are normally in order already. Both functions then return their argument instead of a sorted copy.

export function sortRoutePoints(points: readonly RoutePoint[]): readonly RoutePoint[] {
  for (let index = 1; index < points.length; index++) {
    if (points[index].t < points[index - 1].t) return [...points].sort((first, second) => first.t - second.t)
  }
  return points
}

/** Ties are broken by `end` and `value`, so that no result depends on the order in which a store lists samples. */
export function sortSamples(samples: readonly SeriesPoint[]): readonly SeriesPoint[] {
  for (let index = 1; index < samples.length; index++) {
    if (samples[index].start <= samples[index - 1].start) {
      return [...samples].sort(
        (first, second) => first.start - second.start || first.end - second.end || first.value - second.value
      )
    }
  }
  return samples
}
