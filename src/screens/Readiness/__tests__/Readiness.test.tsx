import {screen, within} from '@testing-library/react-native'
import {range} from 'd3-array'

import {createBaseline, createSample, createUnstagedSleep, getTime} from '@test/healthRecords'
import {fireAccessibilityAction, pressButton, pressTestId} from '@test/pressControl'
import {advanceTime, renderApp, returnToForeground} from '@test/renderApp'

const HRV_BASELINE = createBaseline('hrv', 60)
const RESTING_HR_BASELINE = createBaseline('restingHR', 55)
const TODAYS_HRV = createSample('hrv', 62, getTime(0, '03:00'))
const TODAYS_RESTING_HR = createSample('restingHR', 54, getTime(0, '08:00'))
const COMPLETE_DATA = {
  samples: [...HRV_BASELINE, ...RESTING_HR_BASELINE, TODAYS_HRV, TODAYS_RESTING_HR],
  sleepIntervals: [createUnstagedSleep(0, 432), ...range(1, 11).map(daysAgo => createUnstagedSleep(daysAgo))]
}

function renderReadiness(options = {}) {
  return renderApp({path: '/readiness', data: COMPLETE_DATA, ...options})
}

function getScore() {
  return screen.getByTestId('readiness-score')
}

function getTerm(term) {
  return screen.getByTestId(`readiness-term-${term}`)
}

function selectPreviousDay() {
  fireAccessibilityAction(within(screen.getByTestId('readiness-chart')).getByRole('adjustable'), 'decrement')
}

describe('a complete score', () => {
  it('shows the score with its label and reason', async () => {
    await renderReadiness()
    expect(getScore()).toHaveTextContent('78')
    expect(screen.getByRole('heading', {name: 'Well recovered'})).toBeVisible()
    expect(screen.getByText('Your HRV is above your norm and your resting heart rate is below it.')).toBeVisible()
  })

  it('shows the value, norm and points of each term', async () => {
    await renderReadiness()
    expect(getTerm('hrv')).toHaveTextContent(/62 ms · norm 60\+15$/)
    expect(getTerm('restingHR')).toHaveTextContent(/54 bpm · norm 55\+15$/)
    expect(getTerm('sleep')).toHaveTextContent(/7 h 12 min of 8 h−2$/)
  })

  it('names the HRV window and its source', async () => {
    await renderReadiness()
    expect(screen.getByText(/HRV is the average during your sleep, from watch/)).toBeVisible()
  })

  it('says when the score is clamped', async () => {
    await renderReadiness({data: {samples: [...HRV_BASELINE, {...TODAYS_HRV, value: 70}]}})
    expect(screen.getByText('The points add up to 125. The score stops at 100.')).toBeVisible()
  })

  it('shows Sleep Debt beside the score', async () => {
    await renderReadiness()
    expect(screen.getByTestId('context-sleep-debt')).toHaveTextContent(/48 min/)
  })

  it('explains the formula in a sheet', async () => {
    await renderReadiness()
    await pressButton('How Readiness works')
    expect(screen.getByText(/Every morning starts at 50/)).toBeOnTheScreen()
  })
})

describe('a missing term', () => {
  const withoutRestingHR = {samples: [...HRV_BASELINE, ...RESTING_HR_BASELINE, TODAYS_HRV]}

  it("marks the score as provisional before today's resting heart rate", async () => {
    await renderReadiness({data: withoutRestingHR})
    expect(screen.getByText('Provisional')).toBeVisible()
    expect(getTerm('restingHR')).toHaveTextContent(/Not recorded yet0$/)
  })

  it('finalizes the score when the resting heart rate arrives', async () => {
    const {services} = await renderReadiness({data: withoutRestingHR})
    services.healthStore.addData({samples: [TODAYS_RESTING_HR]})
    await returnToForeground()
    expect(getScore()).toHaveTextContent('80')
    expect(screen.queryByText('Provisional')).toBeNull()
  })

  it('says that sleep was not recorded', async () => {
    await renderReadiness({data: withoutRestingHR})
    expect(getTerm('sleep')).toHaveTextContent(/Not recorded0$/)
  })

  it('tells denied sleep from sleep that was not recorded', async () => {
    await renderReadiness({behavior: {platform: 'healthConnect', deniedReadTypes: ['sleep']}})
    expect(getTerm('sleep')).toHaveTextContent(/Access not granted0$/)
  })
})

describe('without a score', () => {
  it('says that the first score comes tomorrow on the seventh day', async () => {
    await renderReadiness({data: {samples: [...createBaseline('hrv', 60, 6), TODAYS_HRV]}})
    expect(getScore()).toHaveTextContent('Calibrating (7/7)')
    expect(screen.getByText(/first score comes tomorrow/)).toBeVisible()
  })

  it('says that no HRV was recorded today', async () => {
    await renderReadiness({data: {samples: HRV_BASELINE}})
    expect(getScore()).toHaveTextContent('No HRV recorded today')
  })

  it('says what calibration lacks on a device that never records HRV', async () => {
    await renderReadiness({data: {samples: RESTING_HR_BASELINE}})
    expect(getScore()).toHaveTextContent('Calibrating (0/7)')
    expect(screen.getByText(/Some watches don’t record or share it/)).toBeVisible()
  })

  it('offers the source settings when the HRV source is turned off', async () => {
    await renderReadiness({config: {disabledSources: {hrv: ['watch']}}})
    expect(screen.getByRole('button', {name: 'Choose HRV sources'})).toBeVisible()
  })

  it('offers the settings when access to HRV is denied', async () => {
    await renderReadiness({behavior: {platform: 'healthConnect', deniedReadTypes: ['hrv']}})
    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeVisible()
  })

  it('shows the score after a failed read is retried', async () => {
    const {services} = await renderReadiness({behavior: {readError: 'failed'}})
    services.healthStore.configure({readError: null})
    await pressButton('Try again')
    expect(getScore()).toHaveTextContent('78')
  })
})

describe('other days', () => {
  it('shows the day of the route', async () => {
    await renderReadiness({path: '/readiness?day=2027-01-09'})
    expect(getScore()).toHaveTextContent('50')
  })

  it('shows today for a day that does not exist', async () => {
    await renderReadiness({path: '/readiness?day=2026-02-31'})
    expect(getScore()).toHaveTextContent('78')
  })

  it('averages only the days that have a score', async () => {
    await renderReadiness()
    // Three days score 50, and today 78.
    expect(screen.getByTestId('readiness-average')).toHaveTextContent('57')
  })

  it('shows the breakdown of a day that is selected in the history', async () => {
    await renderReadiness()
    selectPreviousDay()
    selectPreviousDay()
    expect(screen.getByRole('heading', {name: /Saturday,? 9 January/})).toBeVisible()
    expect(screen.getAllByTestId('readiness-term-hrv')[1]).toHaveTextContent(/60 ms · norm 600$/)
  })
})

describe('the Pro ranges', () => {
  it('acceptance 9: 6M opens the paywall, and shows its chart after a purchase', async () => {
    await renderReadiness()
    await pressTestId('segment-sixMonths')
    expect(screen.getByTestId('paywall')).toBeVisible()

    await pressTestId('paywall-purchase')
    await advanceTime()

    expect(screen.getByRole('adjustable', {name: /^Readiness, 13 Jul 2026 – 10 Jan 2027/})).toBeVisible()
  })
})
