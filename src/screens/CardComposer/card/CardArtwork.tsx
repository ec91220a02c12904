import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'
import Svg, {Circle} from 'react-native-svg'

import {Icon} from '@components/Icon'
import {RouteOutline} from '@components/RouteOutline'
import type {ActivityDefinition} from '@data/models/activityTable'
import type {Coordinate} from '@data/models/route'
import {useTheme} from '@styles/theme'

const EMBLEM_SIZE = 200
const EMBLEM_RINGS = [
  {radius: 99, fillOpacity: 0.03, strokeOpacity: 0.14},
  {radius: 78, fillOpacity: 0.05, strokeOpacity: 0.3},
  {radius: 57, fillOpacity: 0.1, strokeOpacity: 0.9}
]

interface OutlineProps {
  outline: Coordinate[][]
  color: string
  strokeWidth: number
}

/** Fills its parent. */
export function CardOutline({outline, color, strokeWidth}: OutlineProps): ReactElement {
  return (
    <RouteOutline
      lines={outline.map(coordinates => ({coordinates, color}))}
      padding={{top: strokeWidth, right: strokeWidth, bottom: strokeWidth, left: strokeWidth}}
      strokeWidth={strokeWidth}
    />
  )
}

/** The sport's icon in rings, for a card that has no route or bars to show. It fills its parent. */
export function ActivityEmblem({activity: {icon, color}}: {activity: ActivityDefinition}): ReactElement {
  const fill = useTheme().fills[color]
  const center = EMBLEM_SIZE / 2
  return (
    <>
      <View style={styles.layer}>
        <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE}>
          {EMBLEM_RINGS.map(({radius, ...opacities}) => (
            <Circle
              {...opacities}
              key={radius}
              cx={center}
              cy={center}
              r={radius}
              fill={fill}
              stroke={fill}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
      </View>
      <View style={styles.layer}>
        <Icon name={icon} color={color} size={60} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({layer: {...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center'}})
