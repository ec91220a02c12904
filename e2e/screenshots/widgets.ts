import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const GALLERY = {path: '/settings/widgets', height: 1500}
const STRESS = {path: '/settings/stress-alerts', height: 1100}

export const screenshots: Screenshot[] = [
  {name: 'widgets', ...GALLERY, parameters: {pro: '1'}},
  {name: 'widgets-locked', ...GALLERY},
  {name: 'widgets-loading', ...GALLERY, parameters: {scenario: 'slow'}},
  {name: 'widgets-empty', ...GALLERY, parameters: {scenario: 'empty', pro: '1'}},
  {name: 'widgets-denied', ...GALLERY, parameters: {scenario: 'denied', onboarding: '0'}},
  {name: 'widgets-failed', ...GALLERY, parameters: {scenario: 'failingReads'}},
  {name: 'widgets-android', ...GALLERY, parameters: {scenario: 'android', pro: '1'}},
  {name: 'stress-alerts', ...STRESS},
  {name: 'stress-alerts-on', ...STRESS, prepare: clickAll('stress-alerts-switch')},
  {name: 'stress-alerts-calibrating', ...STRESS, parameters: {scenario: 'calibrating'}},
  {name: 'stress-alerts-denied', ...STRESS, parameters: {scenario: 'partial'}}
]
