import {MINUTE_MS} from '@data/models/time'
import {PATHS_BY_SCREEN} from '@test/deepLinks'
import {ACTIONS} from '@test/randomUser/actions'
import {FAULTS} from '@test/randomUser/faults'
import {runRandomUser} from '@test/randomUser/runRandomUser'

const SEEDS = process.env.FAULT_SEEDS?.split(',') ?? ['1', '2']
const ACTION_COUNT = 500
const EXPECTED_COVERAGE = [
  ...Object.keys(PATHS_BY_SCREEN),
  ...Object.keys(FAULTS),
  ...ACTIONS.flatMap(({name, outcome}) => (outcome ? [name, outcome] : name)),
  'Onboarding',
  'dated value checked'
]

it.each(SEEDS)(
  `keeps every invariant through ${ACTION_COUNT} random actions and faults with seed %s`,
  async seed => {
    const coverage = await runRandomUser({seed, actionCount: ACTION_COUNT, isPro: Number(seed) % 2 === 0})
    expect(EXPECTED_COVERAGE.filter(name => !coverage.has(name))).toEqual([])
  },
  10 * MINUTE_MS
)
