import {StyleSheet, View} from 'react-native'
import {range} from 'd3-array'
import type {ReactElement} from 'react'
import Svg, {G, Path} from 'react-native-svg'

import {RouteOutline} from '@components/RouteOutline'
import type {RouteMapProps} from '@service/routeMap/RouteMapProps'
import {useTheme} from '@styles/theme'

const MAP_SIZE = 900

function createGridPath(spacing: number, offset: number): string {
  return range(offset, MAP_SIZE, spacing)
    .map(position => `M${position} 0V${MAP_SIZE}M0 ${position * 0.8}H${MAP_SIZE}`)
    .join('')
}

const AVENUES_PATH = createGridPath(112, 30) + `M0 ${MAP_SIZE * 0.88}H${MAP_SIZE}`
const STREETS_PATH = createGridPath(112, 86)
const RIVER_PATH = 'M0 470C120 560 220 580 310 535S430 440 500 480S620 570 700 520S820 470 900 500'

/** The route over a decorative street grid, in place of a base map that would need the network. */
export function BrowserRouteMap(props: RouteMapProps): ReactElement {
  const {colors} = useTheme()
  return (
    <View style={[styles.map, {backgroundColor: colors.surface}]}>
      <Svg width={MAP_SIZE} height={MAP_SIZE} style={styles.grid}>
        <G fill="none" stroke={colors.border} transform={`rotate(4 ${MAP_SIZE / 2} ${MAP_SIZE / 2})`}>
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
