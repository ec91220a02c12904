import type {MapStyleElement} from 'react-native-maps'

import type {Palette} from '@styles/palette'

/** The Google Maps style for a palette. Apple Maps follows `userInterfaceStyle` instead. */
export function createMapStyle(colors: Palette): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: colors.surface}]},
    {elementType: 'labels.icon', stylers: [{visibility: 'off'}]},
    {elementType: 'labels.text.fill', stylers: [{color: colors.textMuted}]},
    {elementType: 'labels.text.stroke', stylers: [{color: colors.surface}]},
    {featureType: 'poi', elementType: 'labels', stylers: [{visibility: 'off'}]},
    {featureType: 'poi.park', elementType: 'geometry', stylers: [{color: colors.surfaceRaised}]},
    {featureType: 'road', elementType: 'geometry', stylers: [{color: colors.border}]},
    {featureType: 'transit', stylers: [{visibility: 'off'}]},
    {featureType: 'water', elementType: 'geometry', stylers: [{color: colors.background}]}
  ]
}
