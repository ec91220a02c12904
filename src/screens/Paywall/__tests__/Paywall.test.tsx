import {screen} from '@testing-library/react-native'

import {unavailableBilling} from '@service/billing/unavailableBilling'
import {pressTestId, pressText} from '@test/pressControl'
import {advanceTime, relaunchApp, renderApp} from '@test/renderApp'

import {createFakeServices} from '../../../../dev/fakes/createFakeServices'
import {LIFETIME_ENTITLEMENT} from '../../../../dev/fakes/FakeBilling'

async function openPaywall(billingBehavior = {}) {
  const services = createFakeServices()
  services.billing.configure(billingBehavior)
  const app = await renderApp({path: '/settings', services})
  await pressTestId('settings-pro')
  return app
}

describe('plans', () => {
  it('lists the four plans with their prices, yearly first', async () => {
    await openPaywall()
    const prices = screen.getAllByText(/^\$[\d.]+$/).map(price => price.props.children)
    expect(prices).toEqual(['$19.99', '$2.99', '$49.99', '$69.99'])
  })

  it('offers a new subscriber the trial with its renewal terms', async () => {
    await openPaywall()
    expect(screen.getByTestId('paywall-purchase')).toHaveTextContent('Start free trial')
    expect(screen.getByText(/^Free for 7 days, then \$19.99 a year. Renews automatically/)).toBeOnTheScreen()
  })

  it('offers a returning subscriber no trial', async () => {
    await openPaywall({isTrialEligible: false})
    expect(screen.getByTestId('paywall-purchase')).toHaveTextContent('Subscribe for $19.99')
    expect(screen.queryByText(/free/i)).toBeNull()
  })

  it('describes Family as one payment', async () => {
    await openPaywall()
    await pressTestId('plan-family')
    expect(screen.getByTestId('paywall-terms')).toHaveTextContent(/^One payment of \$69.99/)
  })

  it('shows skeletons and no purchase button while the plans load', async () => {
    await openPaywall({delayMs: 60_000})
    expect(screen.getAllByTestId('skeleton')).toHaveLength(4)
    expect(screen.queryByTestId('paywall-purchase')).toBeNull()
  })

  it('loads the plans on retry once the store is back', async () => {
    const {services} = await openPaywall({isReachable: false})
    services.billing.configure({isReachable: true})
    await pressText('Try again')
    expect(screen.getByTestId('plan-yearly')).toBeChecked()
  })

  it('reports the store as unavailable with the production adapter', async () => {
    await renderApp({path: '/paywall', billing: unavailableBilling})
    expect(screen.getByText('Store unavailable')).toBeOnTheScreen()
    expect(screen.queryByTestId('paywall-purchase')).toBeNull()
  })
})

describe('purchase', () => {
  it('buys the selected plan and returns', async () => {
    await openPaywall()
    await pressTestId('plan-monthly')
    await pressTestId('paywall-purchase')
    expect(screen.queryByTestId('paywall')).toBeNull()
    expect(screen.getByText('Your plan: Monthly')).toBeOnTheScreen()
  })

  it('keeps Pro after an offline relaunch', async () => {
    const {services} = await openPaywall()
    await pressTestId('paywall-purchase')
    services.billing.configure({isReachable: false})
    await relaunchApp(services, '/settings')
    expect(screen.getByText('Your plan: Yearly')).toBeOnTheScreen()
  })

  it.each([
    [{purchaseStatus: 'cancelled'}, 'Purchase cancelled'],
    [{purchaseStatus: 'refused'}, 'The store refused the purchase'],
    [{isReachable: false}, 'Couldn’t complete the purchase']
  ])('stays open and locked with %j', async (behavior, message) => {
    const {services, store} = await openPaywall()
    services.billing.configure(behavior)
    await pressTestId('paywall-purchase')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByTestId('paywall-purchase')).toBeEnabled()
    expect(store.getState().entitlement.cached.pro).toBe(false)
  })

  it('ignores a second press while a purchase is pending', async () => {
    const {services} = await openPaywall()
    services.billing.configure({delayMs: 5000})
    const purchaseSpy = jest.spyOn(services.billing, 'purchase')
    await pressTestId('paywall-purchase')
    await pressTestId('paywall-purchase')
    expect(purchaseSpy).toHaveBeenCalledTimes(1)
  })

  it('grants a purchase that completes after the paywall has closed', async () => {
    const {services} = await openPaywall()
    services.billing.configure({delayMs: 5000})
    await pressTestId('paywall-purchase')
    await pressTestId('paywall-close')
    await advanceTime(5000)
    expect(screen.getByText('Your plan: Yearly')).toBeOnTheScreen()
  })

  it('shows a Pro user their plan and nothing to buy', async () => {
    await openPaywall({entitlement: {pro: true, plan: 'yearly', expiresAt: Date.parse('2027-06-01T12:00Z')}})
    expect(screen.getByText(/^The current period ends on 1 Jun 2027/)).toBeOnTheScreen()
    expect(screen.queryByTestId('paywall-purchase')).toBeNull()
  })
})

describe('restore', () => {
  it('restores an earlier purchase and returns', async () => {
    await openPaywall({restorableEntitlement: LIFETIME_ENTITLEMENT})
    await pressTestId('paywall-restore')
    expect(screen.queryByTestId('paywall')).toBeNull()
    expect(screen.getByText('Your plan: Lifetime')).toBeOnTheScreen()
  })

  it.each([
    [{}, 'Nothing to restore'],
    [{isReachable: false}, 'Couldn’t restore purchases']
  ])('stays open with %j', async (behavior, message) => {
    await openPaywall(behavior)
    await pressTestId('paywall-restore')
    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByTestId('paywall')).toBeOnTheScreen()
  })
})
