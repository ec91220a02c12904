import type {ReactElement} from 'react'
import type {DimensionValue} from 'react-native'
import Animated, {type CSSAnimationProperties, useReducedMotion} from 'react-native-reanimated'

import {useLocalization} from '@i18n/localization'
import {RADIUS} from '@styles/layout'
import {useTheme} from '@styles/theme'

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: {from: {opacity: 1}, to: {opacity: 0.45}},
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite'
}

interface Props {
  height: number
  width?: DimensionValue
  radius?: number
}

/** A placeholder for content that is loading. */
export function Skeleton({height, width = '100%', radius = RADIUS.sm}: Props): ReactElement {
  const {colors} = useTheme()
  const {t} = useLocalization()
  const isMotionReduced = useReducedMotion()
  return (
    <Animated.View
      testID="skeleton"
      aria-label={t('common.loading')}
      style={[
        {height, width, borderRadius: radius, backgroundColor: colors.surfaceRaised},
        !isMotionReduced && PULSE_ANIMATION
      ]}
    />
  )
}
