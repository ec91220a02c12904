import {clickAll} from '../support/clickAll'
import type {Screenshot} from '../support/Screenshot'

const SLEEP = {path: '/metrics/sleep', height: 2300}
const HEART_RATE = {path: '/metrics/heartRate', height: 1500}
const HRV = {path: '/metrics/hrv', height: 1200}

export const screenshots: Screenshot[] = [
  {name: 'sleep', ...SLEEP},
  {name: 'sleep-month', ...SLEEP, prepare: clickAll('segment-month')},
  {name: 'sleep-year', ...SLEEP, parameters: {pro: '1'}, prepare: clickAll('segment-year')},
  {name: 'sleep-nap', ...SLEEP, path: '/metrics/sleep?day=2027-01-05'},
  {name: 'sleep-without-stages', ...SLEEP, path: '/metrics/sleep?day=2027-01-01'},
  {name: 'sleep-in-bed-only', ...SLEEP, path: '/metrics/sleep?day=2026-12-29'},
  {name: 'sleep-comparison', path: SLEEP.path, parameters: {pro: '1'}, prepare: clickAll('compare-source')},
  {name: 'sleep-empty', path: SLEEP.path, parameters: {scenario: 'empty'}},
  {name: 'sleep-loading', path: SLEEP.path, parameters: {scenario: 'slow'}},
  {name: 'sleep-failed', path: SLEEP.path, parameters: {scenario: 'failingReads'}},
  {name: 'vitals-heart-rate', ...HEART_RATE},
  {name: 'vitals-heart-rate-empty', path: HEART_RATE.path, parameters: {scenario: 'empty'}},
  {name: 'vitals-hrv', ...HRV},
  {name: 'vitals-hrv-calibrating', ...HRV, parameters: {scenario: 'calibrating'}}
]
