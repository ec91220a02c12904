import {range, sort, sum} from 'd3-array'

/** Rounds by largest remainder, so that the results add up to the rounded sum of `values`. */
export function roundPreservingSum(values: number[]): number[] {
  const floors = values.map(Math.floor)
  const roundUpCount = Math.round(sum(values)) - sum(floors)
  const roundUpIndexes = sort(range(values.length), index => floors[index] - values[index]).slice(0, roundUpCount)
  return floors.map((floor, index) => floor + (roundUpIndexes.includes(index) ? 1 : 0))
}
