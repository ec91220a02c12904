import {DAY_MS} from '@data/models/time'

import {createFakeServices} from '../createFakeServices'
import {LIFETIME_ENTITLEMENT} from '../FakeBilling'

it('ends a trial after seven days', async () => {
  const {billing, clock} = createFakeServices()
  await billing.purchase('yearly')
  clock.advance(7 * DAY_MS - 1)
  expect(await billing.getEntitlement()).toMatchObject({pro: true})

  clock.advance(1)

  expect(await billing.getEntitlement()).toMatchObject({pro: false})
})

it('offers no trial after a purchase', async () => {
  const {billing} = createFakeServices()
  await billing.purchase('monthly')

  expect((await billing.getPlans()).filter(plan => plan.trialDayCount)).toEqual([])
})

it('grants nothing for a refused purchase', async () => {
  const {billing} = createFakeServices()
  billing.configure({purchaseStatus: 'refused'})

  expect(await billing.purchase('lifetime')).toEqual({status: 'refused'})
  expect(await billing.getEntitlement()).toMatchObject({pro: false})
})

it('grants an earlier purchase only on restore', async () => {
  const {billing} = createFakeServices()
  billing.configure({restorableEntitlement: LIFETIME_ENTITLEMENT})

  expect(await billing.getEntitlement()).toMatchObject({pro: false})
  expect(await billing.restore()).toEqual(LIFETIME_ENTITLEMENT)
})
