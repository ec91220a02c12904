import type {Region} from 'react-native-maps'

import type {RouteDrawing} from '@data/models/route'
import {fitRoute, type Size} from '@domain/workouts/viewport'

/** The region of a map of `size` that shows the whole route inside its padding. */
export function getRouteRegion(drawing: Pick<RouteDrawing, 'lines' | 'padding'>, size: Size): Region {
  const {center, latSpan, lonSpan} = fitRoute(drawing, size).bounds
  return {latitude: center.lat, longitude: center.lon, latitudeDelta: latSpan, longitudeDelta: lonSpan}
}
