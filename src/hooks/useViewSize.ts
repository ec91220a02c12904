import {useCallback, useState} from 'react'
import type {LayoutChangeEvent} from 'react-native'

import type {Size} from '@domain/workouts/viewport'

/** A view's size, which is null until `onLayout` has reported it. */
export function useViewSize(): {size: Size | null; onLayout: (event: LayoutChangeEvent) => void} {
  const [size, setSize] = useState<Size | null>(null)
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (layout.width > 0 && layout.height > 0) setSize({width: layout.width, height: layout.height})
  }, [])
  return {size, onLayout}
}
