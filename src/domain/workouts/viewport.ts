import type {Coordinate, RouteDrawing} from '@data/models/route'

import {type Bounds, createProjection, getBounds, type PlanePoint, wrapLongitude} from './geometry'

/** Keeps a route that hardly moves from being magnified into GPS noise. */
const MIN_EXTENT_M = 150

export interface Size {
  width: number
  height: number
}

export interface Viewport {
  /** The area that the whole view shows. */
  bounds: Bounds
  /** Maps a coordinate to points from the view's top left corner. */
  project: (coordinate: Coordinate) => PlanePoint
}

/** Centres the route inside the padding of a view of `size`, as large as it fits without distortion. */
export function fitRoute({lines, padding}: Pick<RouteDrawing, 'lines' | 'padding'>, size: Size): Viewport {
  const {center, latSpan, lonSpan} = getBounds(lines.flatMap(({coordinates}) => coordinates))
  const toMetres = createProjection(center)
  const metresPerDegree = toMetres({lat: center.lat + 1, lon: center.lon + 1})
  const innerWidth = Math.max(size.width - padding.left - padding.right, 1)
  const innerHeight = Math.max(size.height - padding.top - padding.bottom, 1)
  const scale = Math.min(
    innerWidth / Math.max(lonSpan * metresPerDegree.x, MIN_EXTENT_M),
    innerHeight / Math.max(latSpan * metresPerDegree.y, MIN_EXTENT_M)
  )
  const centerX = padding.left + innerWidth / 2
  const centerY = padding.top + innerHeight / 2
  const lonPerPoint = 1 / (scale * metresPerDegree.x)
  const latPerPoint = 1 / (scale * metresPerDegree.y)

  return {
    bounds: {
      center: {
        lat: center.lat - (size.height / 2 - centerY) * latPerPoint,
        lon: wrapLongitude(center.lon + (size.width / 2 - centerX) * lonPerPoint)
      },
      latSpan: size.height * latPerPoint,
      lonSpan: size.width * lonPerPoint
    },
    project: coordinate => {
      const {x, y} = toMetres(coordinate)
      return {x: centerX + x * scale, y: centerY - y * scale}
    }
  }
}
