import {type ReactElement, useMemo} from 'react'
import {Platform, StyleSheet, View} from 'react-native'
import MapView, {type LatLng, Marker, Polyline} from 'react-native-maps'

import {RouteMarker} from '@components/RouteOutline/components/RouteMarker'
import {listMarkers, listStrokes} from '@components/RouteOutline/index.util'
import type {Coordinate} from '@data/models/route'
import {splitAtAntimeridian} from '@domain/workouts/geometry'
import {useViewSize} from '@hooks/useViewSize'
import {useTheme} from '@styles/theme'

import {createMapStyle} from './mapStyle'
import {getRouteRegion} from './region'
import type {RouteMapProps} from './RouteMapProps'

const CENTER_ANCHOR = {x: 0.5, y: 0.5}

function toLatLng({lat, lon}: Coordinate): LatLng {
  return {latitude: lat, longitude: lon}
}

/** The route on Apple Maps or Google Maps. It never asks for the user's location. */
export function NativeRouteMap({
  lines,
  highlightedLines,
  padding,
  isInteractive = false,
  ...markers
}: RouteMapProps): ReactElement {
  const {colors, isDark} = useTheme()
  const {size, onLayout} = useViewSize()
  const region = useMemo(() => size && getRouteRegion({lines, padding}, size), [lines, padding, size])
  const mapStyle = useMemo(() => createMapStyle(colors), [colors])

  // Memoized, so that a moving cursor does not render the lines.
  const polylines = useMemo(
    () =>
      listStrokes({lines, highlightedLines}, colors.textPrimary)
        .flatMap(stroke => splitAtAntimeridian(stroke.coordinates).map(coordinates => ({...stroke, coordinates})))
        .map(({coordinates, color, width}, index) => (
          <Polyline
            key={index}
            coordinates={coordinates.map(toLatLng)}
            strokeColor={color}
            strokeWidth={width}
            lineCap="round"
            lineJoin="round"
            zIndex={index}
          />
        )),
    [lines, highlightedLines, colors]
  )

  return (
    <View style={StyleSheet.absoluteFill} onLayout={onLayout} testID="native-route-map">
      {region && (
        <MapView
          // Google Maps reads the color scheme only when the view is created.
          key={String(isDark)}
          style={StyleSheet.absoluteFill}
          initialRegion={region}
          mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
          userInterfaceStyle={isDark ? 'dark' : 'light'}
          customMapStyle={mapStyle}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          showsPointsOfInterests={false}>
          {polylines}
          {listMarkers(markers).map(({key, kind, label, coordinate}, index) => (
            <Marker key={key} coordinate={toLatLng(coordinate)} anchor={CENTER_ANCHOR} zIndex={index}>
              {/* A marker takes the size of its first native child, so that child must not be flattened. */}
              <View collapsable={false}>
                <RouteMarker kind={kind} label={label} />
              </View>
            </Marker>
          ))}
        </MapView>
      )}
    </View>
  )
}
