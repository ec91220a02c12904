/** Degrees. */
export interface Coordinate {
  lat: number
  lon: number
}

export interface RouteLine {
  coordinates: Coordinate[]
  color: string
}

export interface DistanceMarker {
  coordinate: Coordinate
  label: string
}

export interface RouteDrawing {
  lines: RouteLine[]
  /** Drawn on top of `lines`, which are dimmed while it is present. */
  highlightedLines?: Coordinate[][]
  start?: Coordinate
  finish?: Coordinate
  distanceMarkers?: DistanceMarker[]
  /** The scrub position. */
  cursor?: Coordinate
  /** The margin, in points, that the route keeps from each edge of the view. */
  padding: {top: number; right: number; bottom: number; left: number}
}
