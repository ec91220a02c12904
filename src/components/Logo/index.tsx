import type {ReactElement} from 'react'
import Svg, {Path} from 'react-native-svg'

const TIDE_LINES = [13, 24, 35].map(y => `M6 ${y}c3-4 9-4 12 0s9 4 12 0 9-4 12 0`).join('')

/** Tidemark's mark: three tide lines. src/assets/mark.svg holds the same shape for the app icon. */
export function Logo({size, color}: {size: number; color: string}): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Path d={TIDE_LINES} stroke={color} strokeWidth={4} strokeLinecap="round" fill="none" />
    </Svg>
  )
}
