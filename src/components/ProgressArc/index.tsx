import {type ReactElement, useEffect} from 'react'
import Animated, {Easing, useAnimatedProps, useReducedMotion, useSharedValue, withTiming} from 'react-native-reanimated'
import {Circle, G} from 'react-native-svg'

import {clamp} from '@domain/statistics/clamp'
import {DURATION_MS} from '@styles/layout'

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface Props {
  center: number
  radius: number
  strokeWidth: number
  /** From 0 to 1; a larger value fills the arc. */
  fraction: number
  color: string
  trackColor: string
  /** 360 starts at the top. A shorter arc leaves its gap at the bottom. */
  sweepDegrees?: number
}

/** An arc on its track, for use inside an Svg. It fills once on mount and follows later changes. */
export function ProgressArc({
  center,
  radius,
  strokeWidth,
  fraction,
  color,
  trackColor,
  sweepDegrees = 360
}: Props): ReactElement {
  const circumference = 2 * Math.PI * radius
  const trackLength = (circumference * sweepDegrees) / 360
  const targetLength = trackLength * clamp(fraction, 0, 1)
  const filledLength = useSharedValue(useReducedMotion() ? targetLength : 0)

  useEffect(() => {
    filledLength.set(withTiming(targetLength, {duration: DURATION_MS.fill, easing: Easing.out(Easing.cubic)}))
  }, [filledLength, targetLength])

  const animatedProps = useAnimatedProps(() => ({strokeDashoffset: circumference - filledLength.get()}))
  const startDegrees = sweepDegrees === 360 ? -90 : 270 - sweepDegrees / 2
  const circle = {cx: center, cy: center, r: radius, strokeWidth, fill: 'none', strokeLinecap: 'round'} as const

  return (
    <G transform={`rotate(${startDegrees} ${center} ${center})`}>
      <Circle {...circle} stroke={trackColor} strokeDasharray={[trackLength, circumference]} />
      {targetLength > 0 && (
        <AnimatedCircle
          {...circle}
          stroke={color}
          strokeDasharray={[circumference, circumference]}
          animatedProps={animatedProps}
        />
      )}
    </G>
  )
}
