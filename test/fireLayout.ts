import {fireEvent} from '@testing-library/react-native'

/** Jest runs no layout, so a view that measures itself draws nothing until this reports a size. */
export function fireLayout(view, {y = 0, height = 240} = {}) {
  fireEvent(view, 'layout', {nativeEvent: {layout: {x: 0, y, width: 360, height}}})
}
