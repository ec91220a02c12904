import {advanceTime} from '../renderApp'
import {pickAction} from './actions'
import {expectScreenInvariants} from './screenInvariants'
import {selectUserState, Session} from './Session'
import {expectStateInvariants, expectUnchangedUserState, expectValidScoreCache} from './stateInvariants'

/** React renders between these pauses, so that a query that depends on an earlier one can start. */
const PAUSES_MS = [100, 100, 200]

async function runAction(session, actionLog) {
  const action = pickAction(session)
  const step = [`${actionLog.length + 1}. ${session.screen.route.name}: ${action.name}`]
  actionLog.push(step)
  const previousUserState =
    action.name === 'relaunch' ? session.savedUserState : selectUserState(session.store.getState())

  await action.run(session, detail => step.push(detail))
  for (const pauseMs of PAUSES_MS) await advanceTime(pauseMs)
  session.services.clock.advance(1000)
  session.readScreen()
  session.coverage.add(action.name)

  expectScreenInvariants(session)
  await expectStateInvariants(session)
  if (!action.isInput) expectUnchangedUserState(session, previousUserState)
  const canReadScores = !session.hasFault && session.installation.hasAnsweredAccessRequest
  if (canReadScores && ['recover', 'time zone'].includes(action.name)) await expectValidScoreCache(session)
}

/** Installs the app and checks every invariant after each action. A failure lists the actions that led to it. */
export async function runRandomUser({seed, actionCount, isPro}) {
  jest.spyOn(console, 'error').mockClear().mockImplementation()
  const session = new Session(seed, isPro)
  const actionLog = []
  try {
    await session.installApp()
    while (actionLog.length < actionCount) await runAction(session, actionLog)
  } catch (error) {
    const steps = actionLog.map(step => step.join(' | ')).join('\n')
    throw new Error(`After these actions of seed ${seed}:\n${steps}\n\n${error.stack}`)
  }
  return session.coverage
}
