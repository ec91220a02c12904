import {bisectRight, cumsum, pairs, sum} from 'd3-array'

import {clamp} from '@domain/statistics/clamp'
import {METRES_PER_DEGREE} from '@domain/workouts/geometry'

type Point = [east: number, north: number]

/** A loop along streets, in arbitrary units, which is scaled to a workout's distance. */
export interface Course {
  corners: Point[]
  /** Heights at equal steps along the loop, in metres per kilometre of the loop's length. */
  heights: number[]
}

// prettier-ignore
export const COURSES: Course[] = [
  {
    corners: [[0, 0], [0, 2], [1.5, 2], [1.5, 5], [3, 6.2], [5, 6.2], [5, 4.6], [7.5, 4.6], [7.5, 5.8], [11, 5.8],
      [12.4, 4], [12.4, 1.8], [10.2, 1.8], [10.2, -0.8], [8.6, -2], [7, -1.7], [5.6, -0.3], [4.3, -0.5], [3.2, -1.8],
      [1, -1.8], [1, -0.7]],
    heights: [0, 1.2, 2.6, 2, 4.8, 5.6, 3.4, 4.4, 2.2, 0.6, 1.6, 0]
  },
  {
    corners: [[0, 0], [3, 0], [3, -1.4], [6.5, -1.4], [8, -0.4], [9.4, -0.9], [11.2, 0.2], [11.6, 2.2], [10, 3.6],
      [10, 5.4], [7, 5.4], [7, 3.4], [4.8, 3.4], [4.8, 6], [2, 6], [2, 4.2], [-1, 4.2], [-1, 1.4], [0, 1.4]],
    heights: [0, -0.8, 0.4, 2.8, 5.2, 4, 6.4, 3, 1.2, 1.8, 0]
  },
  {
    corners: [[0, 0], [-2, 0], [-2, 1.6], [-4.4, 1.6], [-6, 3.2], [-6, 5], [-3.6, 5], [-3.6, 6.6], [0, 6.6], [1.2, 5.2],
      [2.8, 4.8], [4.2, 5.6], [6, 5], [6.6, 3.2], [5, 2], [5, -0.6], [2.4, -0.6], [2.4, 0.8], [1, 0.8]],
    heights: [0, 0.6, 3.4, 6.8, 7.4, 4.2, 5, 2, 0.4, 0]
  },
  {
    corners: [[0, 0], [0, -2], [2.2, -2], [2.2, -3.6], [5, -3.6], [6.4, -2.6], [8.2, -3], [10.4, -2], [12.6, -2.4],
      [13.6, -0.6], [12, 1], [12, 3], [9.2, 3], [9.2, 1.2], [6.6, 1.2], [5, 3.4], [2.6, 3.4], [2.6, 1.2], [0.4, 1.2]],
    heights: [0, -1.4, -0.6, -1.8, 0.8, 3.6, 2.4, 4.6, 1.6, 0]
  }
]

const START = {lat: 47.3862, lon: 8.5214, altM: 412}
const CORNER_CUT = 0.3
/** The angle of the street grid, in radians. */
const GRID_ROTATION = -0.07

function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction]
}

function measureSegment([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1)
}

/** Replaces each inner corner with two, at most `cutLength` before and after it. */
function cutCorners(points: Point[], cutLength: number): Point[] {
  const innerPoints = pairs(points).flatMap(([from, to]) => {
    const fraction = Math.min(0.25, cutLength / measureSegment(from, to))
    return [interpolatePoint(from, to, fraction), interpolatePoint(from, to, 1 - fraction)]
  })
  return [points[0], ...innerPoints, points[points.length - 1]]
}

/** Returns a function from the covered fraction of the course to its coordinates. */
export function createCourseLocator(
  course: Course,
  distanceM: number
): (progress: number) => {lat: number; lon: number} {
  const points = cutCorners(cutCorners(course.corners, CORNER_CUT), CORNER_CUT / 2)
  const offsets = cumsum([0, ...pairs(points, measureSegment)])
  const length = offsets[offsets.length - 1]
  const degreesPerUnit = distanceM / length / METRES_PER_DEGREE
  const [sine, cosine] = [Math.sin(GRID_ROTATION), Math.cos(GRID_ROTATION)]

  return progress => {
    const offset = progress * length
    const index = Math.min(bisectRight(offsets, offset), points.length - 1)
    const fraction = (offset - offsets[index - 1]) / (offsets[index] - offsets[index - 1])
    const [east, north] = interpolatePoint(points[index - 1], points[index], fraction)
    return {
      lat: START.lat + (east * sine + north * cosine) * degreesPerUnit,
      lon: START.lon + ((east * cosine - north * sine) * degreesPerUnit) / Math.cos((START.lat * Math.PI) / 180)
    }
  }
}

export function getCourseAltitude({heights}: Course, distanceM: number, progress: number): number {
  const position = clamp(progress, 0, 1) * (heights.length - 1)
  const index = Math.min(Math.floor(position), heights.length - 2)
  const easedFraction = (1 - Math.cos(Math.PI * (position - index))) / 2
  return START.altM + ((heights[index] + (heights[index + 1] - heights[index]) * easedFraction) * distanceM) / 1000
}

export function getCourseElevationGain({heights}: Course, distanceM: number): number {
  return (sum(pairs(heights), ([from, to]) => Math.max(0, to - from)) * distanceM) / 1000
}
