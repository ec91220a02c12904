import {scalePreviewBars} from '../previewBars'

test('bars of a total start at zero', () => {
  expect(scalePreviewBars('steps', [2000, 8000])).toEqual([0.25, 1])
})

test('bars of a vital span its usual range', () => {
  expect(scalePreviewBars('restingHR', [50, 54], {low: 50, high: 54})).toEqual([0.35, 1])
})

test('a missing day has no bar', () => {
  expect(scalePreviewBars('steps', [null, 10])).toEqual([null, 1])
})

test('equal values have a finite height', () => {
  expect(scalePreviewBars('weight', [72, 72])).toEqual([0.675, 0.675])
})
