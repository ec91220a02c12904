import {useWindowDimensions} from 'react-native'

/** True when the window is too narrow for a layout that needs `minWidth` points at the default text size. */
export function useIsNarrow(minWidth: number): boolean {
  const {width, fontScale} = useWindowDimensions()
  return width < minWidth * fontScale
}
