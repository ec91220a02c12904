import {fireEvent, screen} from '@testing-library/react-native'

import {shiftDay} from '@domain/time/days'

import {createFakeServices} from '../dev/fakes/createFakeServices'
import {advanceTime} from './renderApp'

const TODAY = '2027-01-10'
const SOURCES = [
  {id: 'scale', name: 'Smart Scale'},
  {id: 'phone', name: 'Phone'}
]

/** The local time `timeOfDay`, `daysAgo` days before the fake clock's date. */
export function getTime(daysAgo, timeOfDay = '07:00') {
  return new Date(`${shiftDay(TODAY, -daysAgo)}T${timeOfDay}`).getTime()
}

export function createSample(type, value, daysAgo, {timeOfDay, sourceId = 'scale'} = {}) {
  const time = getTime(daysAgo, timeOfDay)
  return {type, value, start: time, end: time, sourceId}
}

/** Fakes whose store holds `samples` of other apps and `ownSamples` that Tidemark wrote. */
export async function createBodyServices({samples = [], ownSamples = [], behavior = {}} = {}) {
  const services = createFakeServices({data: {sources: SOURCES, samples}})
  for (const [index, {type, value, end}] of ownSamples.entries()) {
    await services.healthStore.saveSample({clientId: `own-${index}`, type, value, time: end})
  }
  services.healthStore.configure(behavior)
  return services
}

export function listStoredSamples({healthStore, clock}, type = 'weight') {
  return healthStore.query(type, 0, clock.now() + 1)
}

export async function pressElement(element) {
  fireEvent.press(element)
  await advanceTime()
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', {name}))
}

export async function enterText(text, testID = 'measurement-input') {
  fireEvent.changeText(screen.getByTestId(testID), text)
  await advanceTime()
}
