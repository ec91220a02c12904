import {Chip} from '@components/Chip'
import {pressTestId} from '@test/pressControl'

import {renderHistory} from './helpers'

jest.mock('@components/Chip', () => ({Chip: jest.fn(jest.requireActual('@components/Chip').Chip)}))

test('opening a workout does not render the filters behind it', async () => {
  await renderHistory()
  expect(Chip).toHaveBeenCalled()
  Chip.mockClear()

  await pressTestId('workout-row-run')

  expect(Chip).not.toHaveBeenCalled()
})
