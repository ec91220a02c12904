import {MINUTE_MS} from '@data/models/time'
import {getDayEnd, toDayKey} from '@domain/time/days'

import {openPath} from '../deepLinks'
import {advanceTime, returnToForeground} from '../renderApp'

/** Each change goes from one list to the other, which moves every dated value to another day. */
const WESTERN_TIME_ZONES = ['America/St_Johns', 'Europe/London', 'Pacific/Pago_Pago']
const EASTERN_TIME_ZONES = ['Asia/Kathmandu', 'Europe/Berlin', 'Pacific/Kiritimati']
const PATHS_WITH_DATED_VALUES = ['/', '/metrics/steps']

/** An open app checks the date once a minute, and one in the background when it returns. */
function letAppDetectChange(random, log) {
  const isOpen = random.getBoolean(0.5)
  log(isOpen ? 'while open' : 'in the background')
  return isOpen ? advanceTime(MINUTE_MS) : returnToForeground()
}

export async function crossMidnight({services: {clock}, random}, log) {
  clock.setTime(getDayEnd(toDayKey(clock.now())) + MINUTE_MS)
  await letAppDetectChange(random, log)
}

export async function changeTimeZone({services: {clock}, random}, log) {
  if (random.getBoolean(0.6)) await openPath(random.pickItem(PATHS_WITH_DATED_VALUES))
  const isInWest = new Date(clock.now()).getTimezoneOffset() >= 0
  const timeZone = random.pickItem(isInWest ? EASTERN_TIME_ZONES : WESTERN_TIME_ZONES)
  log(timeZone)
  setTimeZone(timeZone)
  await letAppDetectChange(random, log)
}
