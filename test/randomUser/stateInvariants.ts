import {act} from '@testing-library/react-native'

import {createHealthContext} from '@queries/core/healthContext'
import {loadTrainingLoad} from '@queries/scores/loadTrainingLoad'
import {loadStore} from '@store/loadStore'

import {selectUserState} from './Session'

/** While storage is writable, a new launch would find exactly what the running app holds. */
async function expectUserStateSaved(session) {
  const storedState = selectUserState((await loadStore({storage: session.copyStorage()})).getState())
  if (!session.hasFault) expect(storedState).toEqual(selectUserState(session.store.getState()))
  session.savedUserState = storedState
}

function expectNoDuplicateSample({clientIdsByEntry}) {
  expect([...clientIdsByEntry].filter(([, clientIds]) => clientIds.size > 1)).toEqual([])
}

/** Until the user has answered the permission sheet, onboarding lasts and no record is read. */
function expectOnboardingUntilAnswer({installation, store}) {
  if (installation.hasAnsweredAccessRequest) return
  expect(store.getState().profile).toMatchObject({hasCompletedOnboarding: false})
  expect(installation).toMatchObject({readCount: 0})
}

export async function expectStateInvariants(session) {
  expectNoDuplicateSample(session)
  expectOnboardingUntilAnswer(session)
  await expectUserStateSaved(session)
}

/** Onboarding may end during any action, since the permission sheet answers late. */
export function expectUnchangedUserState({store}, {profile, ...previousState}) {
  const state = selectUserState(store.getState())
  const hasCompletedOnboarding = profile.hasCompletedOnboarding || state.profile.hasCompletedOnboarding
  expect(state).toEqual({...previousState, profile: {...profile, hasCompletedOnboarding}})
}

/** A score that was computed during a fault or in another time zone must not be used afterwards. */
export async function expectValidScoreCache({services: {healthStore, clock}, store}) {
  const context = createHealthContext(healthStore, store, clock.now())
  const emptyCache = {getEntries: () => ({}), saveEntries: () => {}, deleteEntries: () => {}}
  const [cachedLoad, computedLoad] = await act(() =>
    Promise.all([context, {...context, scoreCache: emptyCache}].map(each => loadTrainingLoad(each, context.today)))
  )
  expect(cachedLoad).toEqual(computedLoad)
}
