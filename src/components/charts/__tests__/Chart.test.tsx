import {Text} from 'react-native'
import {act, fireEvent, render, screen} from '@testing-library/react-native'
import {selectionAsync} from 'expo-haptics'
import {State} from 'react-native-gesture-handler'
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils'
import {Circle, Path} from 'react-native-svg'

import {createLocalization, LocalizationContext} from '@i18n/localization'

import {Chart} from '../Chart'
import {useChartSelection, useSelectedIndex} from '../selection'

jest.mock('expo-haptics')

const localization = createLocalization({language: 'en', locale: 'en-GB', units: 'metric'})
const VALUES = [50, 52, null, 55, 54]
const LEFT_EDGE = 0
const RIGHT_EDGE = 300

function Readout({selection}) {
  return <Text testID="readout">{String(useSelectedIndex(selection))}</Text>
}

function ChartWithReadout({values, resetKey}) {
  const selection = useChartSelection(resetKey)
  return (
    <LocalizationContext value={localization}>
      <Readout selection={selection} />
      <Chart
        xAxis={{kind: 'buckets', count: values.length, formatTick: String}}
        yAxis={{formatTick: String}}
        layers={[{kind: 'line', values, color: '#FF0000'}]}
        selection={selection}
        accessibilityLabel="Resting heart rate"
        describeIndex={index => `${values[index]} bpm`}
      />
    </LocalizationContext>
  )
}

async function renderChart(values = VALUES) {
  render(<ChartWithReadout values={values} resetKey="week" />)
  fireEvent(screen.getByTestId('chart'), 'layout', {nativeEvent: {layout: {width: RIGHT_EDGE, height: 180}}})
  // GestureDetector installs the callbacks of a new render in an immediate.
  await act(() => new Promise(setImmediate))
}

function scrubChart(...positions) {
  const events = positions.map(x => ({state: State.ACTIVE, x}))
  act(() => fireGestureHandler(getByGestureTestId('chart-pan'), events))
}

function tapChart(x) {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{state: State.ACTIVE, x}]))
}

function stepChart(actionName) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {nativeEvent: {actionName}})
}

beforeEach(() => jest.clearAllMocks())

test('a scrub moves the readout', async () => {
  await renderChart()
  scrubChart(LEFT_EDGE, RIGHT_EDGE)
  expect(screen.getByTestId('readout')).toHaveTextContent('4')
})

test('a scrub renders no path', async () => {
  const renderPath = jest.spyOn(Path.prototype, 'render')
  await renderChart()
  expect(renderPath).toHaveBeenCalled()
  renderPath.mockClear()

  scrubChart(LEFT_EDGE, 90, 190, RIGHT_EDGE)

  expect(screen.getByTestId('readout')).toHaveTextContent('4')
  expect(renderPath).not.toHaveBeenCalled()
})

test('a scrub gives one haptic per change of index', async () => {
  await renderChart()
  scrubChart(LEFT_EDGE, LEFT_EDGE + 1, LEFT_EDGE + 2, RIGHT_EDGE)
  expect(selectionAsync).toHaveBeenCalledTimes(2)
})

test('a vertical drag fails the scrub gesture', async () => {
  await renderChart()
  expect(getByGestureTestId('chart-pan').config).toMatchObject({failOffsetYStart: -10, failOffsetYEnd: 10})
})

test('a tap selects the nearest value', async () => {
  await renderChart()
  tapChart(LEFT_EDGE)
  expect(screen.getByTestId('readout')).toHaveTextContent('0')
})

test('a second tap clears the selection', async () => {
  await renderChart()
  tapChart(LEFT_EDGE)
  tapChart(LEFT_EDGE)
  expect(screen.getByTestId('readout')).toHaveTextContent('null')
})

test('a new resetKey clears the selection', async () => {
  await renderChart()
  tapChart(LEFT_EDGE)
  screen.rerender(<ChartWithReadout values={VALUES} resetKey="month" />)
  expect(screen.getByTestId('readout')).toHaveTextContent('null')
})

test('a screen reader steps back from the latest value and skips gaps', async () => {
  await renderChart()
  stepChart('decrement')
  stepChart('decrement')
  stepChart('decrement')
  expect(screen.getByRole('adjustable', {name: 'Resting heart rate'})).toHaveAccessibilityValue({text: '52 bpm'})
})

test('a screen reader stops at the latest value', async () => {
  await renderChart()
  stepChart('increment')
  stepChart('increment')
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: '54 bpm'})
})

test('a single value is drawn as a dot', async () => {
  await renderChart([null, 60, null])
  expect(screen.UNSAFE_getAllByType(Circle)).toHaveLength(1)
})

test('a chart without data says so', async () => {
  await renderChart([null, null])
  expect(screen.getByText('No data in this period')).toBeOnTheScreen()
})
