import {StyleSheet, View} from 'react-native'
import {range} from 'd3-array'
import type {ReactElement} from 'react'
import Svg, {G, Path} from 'react-native-svg'

import {RouteOutline} from '@components/RouteOutline'
import type {RouteMapProps} from '@service/routeMap/RouteMapProps'
import {useTheme} from '@styles/theme'

/** The backdrop is centered on the map, and larger than any viewport of a phone. */
const BACKDROP_RADIUS = 900
const BLOCK_SIZE = 104

function createGridPath(offset: number): string {
  return range(offset - BACKDROP_RADIUS, BACKDROP_RADIUS, BLOCK_SIZE)
    .map(
      position =>
        `M${position} ${-BACKDROP_RADIUS}V${BACKDROP_RADIUS}M${-BACKDROP_RADIUS} ${position}H${BACKDROP_RADIUS}`
    )
    .join('')
}

const AVENUES_PATH = createGridPath(0)
const STREETS_PATH = createGridPath(BLOCK_SIZE / 2)
const RIVER_PATH = 'M-900 -40S-560 -60 -450 20S-230 130 -140 85S-20 -10 50 30S170 120 250 70S600 -40 900 60'

/** The route over a decorative street grid, in place of a base map that would need the network. */
export function BrowserRouteMap(props: RouteMapProps): ReactElement {
  const {colors} = useTheme()
  const size = 2 * BACKDROP_RADIUS
  return (
    <View style={[styles.map, {backgroundColor: colors.surface}]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-BACKDROP_RADIUS} ${-BACKDROP_RADIUS} ${size} ${size}`}
        style={styles.grid}>
        <G fill="none" stroke={colors.border} transform="rotate(4)">
          <Path d={STREETS_PATH} strokeWidth={1} opacity={0.55} />
          <Path d={AVENUES_PATH} strokeWidth={2.5} opacity={0.8} />
        </G>
        <Path d={RIVER_PATH} fill="none" stroke={colors.bodyFill} strokeWidth={26} opacity={0.12} />
      </Svg>
      <RouteOutline {...props} />
    </View>
  )
}

const styles = StyleSheet.create({
  map: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  grid: {flexShrink: 0}
})
