import {fireEvent, screen} from '@testing-library/react-native'

import {renderApp} from '@test/renderApp'

describe('at 200% text', () => {
  beforeEach(() => renderApp({path: '/settings/zones', fontScale: 2}))

  test('an empty field leaves its width to the placeholder', () => {
    expect(screen.queryByText('bpm', {normalizer: text => text})).toBeNull()
  })

  test('a field with a value shows its unit', () => {
    fireEvent.changeText(screen.getByTestId('max-hr-input'), '190')
    expect(screen.getByText('bpm', {normalizer: text => text})).toBeOnTheScreen()
  })
})
