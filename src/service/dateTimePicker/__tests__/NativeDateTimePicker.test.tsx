import {Platform} from 'react-native'
import RNDateTimePicker from '@react-native-community/datetimepicker'
import {render} from '@testing-library/react-native'

import {NativeDateTimePicker} from '../NativeDateTimePicker'

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))

const VALUE = Date.parse('2026-06-01T07:00:00Z')
const MAXIMUM = Date.parse('2026-06-03T07:00:00Z')

function renderPicker() {
  const props = {mode: 'date', value: VALUE, maximum: MAXIMUM, onChange: jest.fn(), onClose: jest.fn()}
  const {rerender} = render(<NativeDateTimePicker {...props} />)
  return {...props, rerender: () => rerender(<NativeDateTimePicker {...props} />)}
}

const getLibraryProps = () => RNDateTimePicker.mock.lastCall[0]

test('the value and the maximum reach the library as dates', () => {
  renderPicker()
  expect(getLibraryProps()).toMatchObject({mode: 'date', value: new Date(VALUE), maximumDate: new Date(MAXIMUM)})
})

test('a selection is reported in epoch milliseconds', () => {
  const {onChange} = renderPicker()
  getLibraryProps().onValueChange({}, new Date(MAXIMUM))
  expect(onChange).toHaveBeenCalledWith(MAXIMUM)
})

test('a selection closes the Android dialog and leaves the iOS picker open', () => {
  const {onClose} = renderPicker()
  getLibraryProps().onValueChange({}, new Date(MAXIMUM))
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0)
})

if (Platform.OS === 'android') {
  test('a render keeps the callback whose change would reopen the dialog', () => {
    const {rerender} = renderPicker()
    const {onValueChange} = getLibraryProps()
    rerender()
    expect(getLibraryProps().onValueChange).toBe(onValueChange)
  })
}
