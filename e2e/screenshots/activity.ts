import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const path = '/activity'

export const screenshots: Screenshot[] = [
  {name: 'activity', path, height: 1100},
  {name: 'activity-selected-hour', path, prepare: clickAll('hourly-chart-activeEnergy')},
  {name: 'activity-android', path, parameters: {scenario: 'android'}, height: 950},
  {name: 'activity-loading', path, parameters: {scenario: 'slow'}},
  {name: 'activity-empty', path, parameters: {scenario: 'empty'}},
  {name: 'activity-not-granted', path, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'activity-failed', path, parameters: {scenario: 'failingReads'}}
]
