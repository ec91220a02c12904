import {View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {useViewSize} from '@hooks/useViewSize'

/** Keeps the greatest height that `children` have had, so that a shorter text does not move the chart during a scrub. */
export function ReadoutArea({gap, children}: {gap?: number; children: ReactNode}): ReactElement {
  const {size, onLayout} = useViewSize()
  return (
    <View testID="readout-area" style={{gap, minHeight: size?.height}} onLayout={onLayout}>
      {children}
    </View>
  )
}
