import {ScrollView} from 'react-native'
import {screen, within} from '@testing-library/react-native'

import {renderApp} from '@test/renderApp'

async function queryScrollingFooterButton(fontScale) {
  await renderApp({path: '/paywall', fontScale})
  const scrollView = within(screen.getByTestId('paywall')).UNSAFE_getByType(ScrollView)
  return within(scrollView).queryByTestId('paywall-purchase')
}

test('the footer is fixed at the default text size', async () => {
  expect(await queryScrollingFooterButton(1)).toBeNull()
  expect(screen.getByTestId('paywall-purchase')).toBeOnTheScreen()
})

test('the footer scrolls with the content at 200% text', async () => {
  expect(await queryScrollingFooterButton(2)).toBeOnTheScreen()
})
