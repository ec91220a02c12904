import {DAY_MS} from '@data/models/time'
import type {Clock} from '@service/clock/Clock'

import {GeneratedHistory} from '../generator/GeneratedHistory'
import {FakeHealthStore} from '../health/FakeHealthStore'
import {getScenario, type ScenarioName} from './scenarios'

export function createScenarioStore(name: ScenarioName, clock: Clock): FakeHealthStore {
  const {dayCount, behavior, readableDayCount} = getScenario(name)
  const now = clock.now()
  return new FakeHealthStore({
    clock,
    history: dayCount > 0 ? new GeneratedHistory(now, dayCount) : undefined,
    behavior: {...behavior, historyStart: readableDayCount ? now - readableDayCount * DAY_MS : null}
  })
}
