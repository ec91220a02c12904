import {useState} from 'react'
import type {ScrollViewProps} from 'react-native'

import {useViewSize} from '@hooks/useViewSize'

interface ScrollOverflow {
  isOverflowing: boolean
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>
}

/** Whether the content of the ScrollView that takes `measurementProps` is taller than its viewport. */
export function useScrollOverflow(): ScrollOverflow {
  const {size, onLayout} = useViewSize()
  const [contentHeight, setContentHeight] = useState(0)
  return {
    isOverflowing: size !== null && Math.round(contentHeight - size.height) > 0,
    measurementProps: {onLayout, onContentSizeChange: (_width, height) => setContentHeight(height)}
  }
}
