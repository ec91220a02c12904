import fc from 'fast-check'

import {METRIC_TYPES} from '@data/models/metric'

import {applyVisibleOrder, completeCardOrder} from '../cardOrder'

test('missing cards follow the listed ones', () => {
  expect(completeCardOrder(['weight', 'weight', 'hrv']).slice(0, 4)).toEqual(['weight', 'hrv', 'sleep', 'restingHR'])
})

test('a hidden card keeps its index when the visible cards move', () => {
  const order = applyVisibleOrder(['sleep', 'restingHR', 'steps'], ['steps', 'sleep'])
  expect(order.slice(0, 3)).toEqual(['steps', 'restingHR', 'sleep'])
})

test('reordering never loses or repeats a card', () => {
  const subsets = fc.shuffledSubarray([...METRIC_TYPES])
  fc.assert(
    fc.property(subsets, subsets, (cardOrder, visibleOrder) => {
      expect(applyVisibleOrder(cardOrder, visibleOrder).sort()).toEqual([...METRIC_TYPES].sort())
    })
  )
})
