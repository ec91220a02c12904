import {Platform} from 'react-native'
import Constants from 'expo-constants'
import type {ComponentType} from 'react'

import {RouteOutline} from '@components/RouteOutline'

import {NativeRouteMap} from './NativeRouteMap'
import type {RouteMapProps} from './RouteMapProps'

/** Google Maps crashes without an API key, so an Android build that has none draws the outline. */
export function selectRouteMap(): ComponentType<RouteMapProps> {
  const hasBaseMap = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true
  return hasBaseMap ? NativeRouteMap : RouteOutline
}
