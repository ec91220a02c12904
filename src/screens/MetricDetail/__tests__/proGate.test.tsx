import {screen} from '@testing-library/react-native'

import {createDailySamples} from '@test/healthRecords'
import {pressButton, pressRole, pressTestIds} from '@test/pressControl'

import {renderMetric} from './helpers'

const steps = [
  ...createDailySamples('steps', [6000, 7000, 800]),
  ...createDailySamples('steps', [5000, 6500, 0], 'phone')
]

test('acceptance 9: 6M opens the paywall, and after a purchase the 6M chart shows', async () => {
  await renderMetric('steps', steps)
  await pressRole('tab', '6M, Pro feature')
  expect(screen.getByTestId('paywall')).toBeOnTheScreen()

  await pressTestIds('paywall-purchase')

  expect(screen.getByRole('adjustable', {name: /^Steps chart, 13 Jul 2026 – 10 Jan 2027/})).toBeOnTheScreen()
})

test('closing the paywall keeps the Week chart', async () => {
  await renderMetric('steps', steps)
  await pressRole('tab', 'Year, Pro feature')
  await pressTestIds('paywall-close')
  expect(screen.getByTestId('period-label')).toHaveTextContent('4 Jan – 10 Jan 2027')
})

test('Compare source opens the paywall, and after a purchase the comparison shows', async () => {
  await renderMetric('steps', steps)
  await pressButton('Compare source, Pro feature')
  expect(screen.queryByTestId('comparison-chart', {includeHiddenElements: true})).toBeNull()

  await pressTestIds('paywall-purchase')

  expect(screen.getByTestId('comparison-chart')).toBeOnTheScreen()
})

test('a comparison that needs a second source does not open the paywall', async () => {
  await renderMetric('steps', createDailySamples('steps', [6000]))
  await pressButton('Compare source, Pro feature')
  expect(screen.queryByTestId('paywall')).toBeNull()
})
