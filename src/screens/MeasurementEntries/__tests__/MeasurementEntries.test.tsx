import {fireEvent, screen} from '@testing-library/react-native'

import {createBodyServices, createMeasurement, enterMeasurement, listStoredSamples} from '@test/bodyData'
import {pressButton} from '@test/pressControl'
import {advanceTime, renderApp} from '@test/renderApp'

async function renderEntries(storeOptions) {
  return renderApp({path: '/entries/weight', services: await createBodyServices(storeOptions)})
}

const ENTRIES = {samples: [createMeasurement('weight', 72.94, 1)], ownSamples: [createMeasurement('weight', 72.46, 0)]}
const DAILY_SAMPLES = Array.from({length: 150}, (_, daysAgo) => createMeasurement('weight', 70, daysAgo))

async function reachListEnd() {
  fireEvent(screen.getByTestId('entry-list'), 'endReached')
  await advanceTime()
}

test('a row shows the time, the source and the difference of the displayed values', async () => {
  await renderEntries(ENTRIES)
  expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(/^72\.5 kgToday, 07:00 · Tidemark−0\.4/)
})

test('another app’s entry names its owner and cannot be changed', async () => {
  await renderEntries(ENTRIES)
  await pressButton(/72\.9 kg/)

  expect(screen.getByText(/This entry belongs to Smart Scale/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', {name: /Edit|Delete/})).toBeNull()
})

test('an edit returns to the list, which shows the new value', async () => {
  await renderEntries(ENTRIES)
  await pressButton(/72\.5 kg/)
  await pressButton('Edit entry')
  await enterMeasurement('71')
  await pressButton('Save')

  expect(screen.getByText('Weight entries')).toBeOnTheScreen()
  expect(screen.getAllByTestId('entry-row')[0]).toHaveTextContent(/^71\.0 kg/)
})

test('Metric Detail shows an edit that was saved from its full list', async () => {
  await renderApp({path: '/metrics/weight', services: await createBodyServices(ENTRIES)})
  await pressButton('All entries')
  await pressButton(/72\.5 kg/)
  await pressButton('Edit entry')
  await enterMeasurement('71')
  await pressButton('Save')
  await pressButton('Back')

  expect(screen.getByTestId('latest-value')).toHaveTextContent('71.0 kg')
})

describe('deleting an own entry', () => {
  async function requestDeletion(behavior) {
    const {services} = await renderEntries({...ENTRIES, behavior})
    await pressButton(/72\.5 kg/)
    await pressButton('Delete entry')
    return services
  }

  test('removes it from the store and the list after the confirmation', async () => {
    const services = await requestDeletion()
    await pressButton('Delete')

    expect(await listStoredSamples(services)).toMatchObject([{value: 72.94}])
    expect(screen.getAllByTestId('entry-row')).toHaveLength(1)
  })

  test('keeps it when the confirmation is cancelled', async () => {
    const services = await requestDeletion()
    await pressButton('Cancel')
    expect(await listStoredSamples(services)).toHaveLength(2)
  })

  test('shows the error when the store refuses', async () => {
    await requestDeletion({writeError: 'failed'})
    await pressButton('Delete')
    expect(screen.getByTestId('write-error')).toHaveTextContent(/Couldn’t delete/)
  })
})

test('reaching the end loads older entries', async () => {
  await renderEntries({samples: DAILY_SAMPLES})
  expect(screen.queryByText('150 entries')).toBeNull()
  await reachListEnd()
  expect(screen.getByText('150 entries')).toBeOnTheScreen()
})

test('a failed page keeps the loaded entries and can be retried', async () => {
  const {services} = await renderEntries({samples: DAILY_SAMPLES})
  services.healthStore.configure({readError: 'failed'})
  await reachListEnd()
  expect(screen.getAllByTestId('entry-row')[0]).toBeOnTheScreen()

  services.healthStore.configure({readError: null})
  await pressButton('Try again')
  expect(screen.getByText('150 entries')).toBeOnTheScreen()
})

test.each([
  [{}, 'No entries yet'],
  [{readError: 'failed'}, 'Couldn’t load'],
  [{platform: 'healthConnect', deniedReadTypes: ['weight']}, 'Access not granted']
])('a store without entries that behaves as %j shows %j', async (behavior, expectedTitle) => {
  await renderEntries({behavior})
  expect(screen.getByRole('heading', {name: expectedTitle})).toBeOnTheScreen()
})
