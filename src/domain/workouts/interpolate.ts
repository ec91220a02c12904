import {bisectLeft} from 'd3-array'

/**
 * The value at `x` of the piecewise linear function through `xs` (ascending) and `ys`, clamped to its ends.
 * Where `xs` repeats a value, the first one counts.
 */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const index = bisectLeft(xs, x)
  if (index === 0) return ys[0]
  if (index === xs.length) return ys[index - 1]
  return interpolateStep(xs, ys, x, index)
}

/** `interpolate` for an `x` that is known to lie above `xs[index - 1]` and at most at `xs[index]`. */
export function interpolateStep(xs: readonly number[], ys: readonly number[], x: number, index: number): number {
  return ys[index] - ((xs[index] - x) / (xs[index] - xs[index - 1])) * (ys[index] - ys[index - 1])
}
