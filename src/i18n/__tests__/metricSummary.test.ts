import {createLocalization} from '../localization'
import {describeChange, formatSummary, formatSummaryRuns} from '../metricSummary'

const metric = createLocalization({language: 'en', locale: 'en-GB', units: 'metric'})
const imperial = createLocalization({language: 'en', locale: 'en-US', units: 'imperial'})

function createPercentChange(deltaPct) {
  return {kind: 'percentChange', deltaPct}
}

test('a change gives its rounded percentage and direction', () => {
  expect(formatSummary(metric, 'restingHR', createPercentChange(-5.6))).toBe(
    'Resting heart rate is 6% lower than your recent norm.'
  )
})

test('a small change reads as steady', () => {
  expect(formatSummary(metric, 'steps', {kind: 'steady'})).toBe('Step count is steady compared with your recent norm.')
})

test('skin temperature changes in degrees of the selected unit, without the offset of 32', () => {
  expect(formatSummary(imperial, 'skinTempDelta', {kind: 'degreeChange', deltaCelsius: 0.5})).toBe(
    'Skin temperature is 0.9 °F higher than your recent norm.'
  )
})

test.each([
  [-0.31, 'Your trend is 72.8 kg, falling about 0.3 kg a week.'],
  [0.04, 'Your trend is 72.8 kg and steady.'],
  [null, 'Your trend is 72.8 kg.']
])('a weight trend with the weekly rate %s', (weeklyRate, expected) => {
  expect(formatSummary(metric, 'weight', {kind: 'trend', trend: 72.8, weeklyRate})).toBe(expected)
})

test('the runs emphasise the change', () => {
  expect(formatSummaryRuns(metric, 'hrv', createPercentChange(9))).toEqual([
    {text: 'HRV is 9% higher', isEmphasized: true},
    {text: ' than your recent norm.', isEmphasized: false}
  ])
})

test('the chip has an arrow, so that color is not the only signal', () => {
  expect(describeChange(metric, 'hrv', createPercentChange(9)).chipLabel).toBe('▲ 9% this week')
})

test.each([
  ['hrv', 'favourable'],
  ['restingHR', 'unfavourable'],
  ['weight', 'neutral']
])('a rise in %s is %s', (type, expected) => {
  expect(describeChange(metric, type, createPercentChange(9)).tone).toBe(expected)
})

test('a steady metric has no chip', () => {
  expect(describeChange(metric, 'hrv', {kind: 'steady'})).toBeNull()
})
