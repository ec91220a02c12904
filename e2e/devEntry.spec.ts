import {expect, test} from './support/test'

const DATASET = {
  currentTime: '2026-03-04T18:00:00+01:00',
  timeZone: 'Europe/Berlin',
  sources: [{id: 'watch', name: 'Watch'}],
  samples: [
    {
      type: 'steps',
      value: 4321,
      start: '2026-03-04T09:00:00+01:00',
      end: '2026-03-04T09:40:00+01:00',
      sourceId: 'watch'
    }
  ],
  sleepIntervals: [],
  workouts: []
}

test('a dataset fills the dashboard', async ({page, openApp}) => {
  await page.route('/dataset.json', route => route.fulfill({json: DATASET}))
  await openApp('/', {dataset: '/dataset.json'})

  await expect(page.getByTestId('metric-value-steps')).toContainText('4,321')
})

test('an unknown scenario is named in the error', async ({page, openApp}) => {
  await openApp('/', {scenario: 'ful'})

  await expect(page.getByRole('alert')).toContainText(/Invalid parameter "scenario".*received 'ful'/)
})

test('a reload continues the scenario', async ({page, openApp}) => {
  await openApp('/', {scenario: 'calibrating'})
  await page.reload()

  await expect(page.getByTestId('readiness-value')).toContainText('Calibrating')
})

test('the dev menu switches the scenario', async ({page, openApp}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'webdriver', {value: false}))
  await openApp('/')
  await page.getByLabel('Dev menu').selectOption('Scenario: calibrating')

  await expect(page.getByTestId('readiness-value')).toContainText('Calibrating')
})
