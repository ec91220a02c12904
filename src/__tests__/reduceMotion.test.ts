import {screen} from '@testing-library/react-native'
import {useReducedMotion} from 'react-native-reanimated'

import {openPath, PATHS_BY_SCREEN} from '@test/deepLinks'
import {layOutFocusedScreen} from '@test/focusedScreen'
import {createGeneratedStoreOptions} from '@test/generatedStore'
import {renderApp} from '@test/renderApp'

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn()
}))

/** The text and the number of drawn shapes on each screen. */
async function readScreens(isMotionReduced) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced)
  await renderApp({...createGeneratedStoreOptions(), isPro: true})
  const contents = {}
  for (const [path] of Object.values(PATHS_BY_SCREEN)) {
    await openPath(path)
    const {texts, elements} = layOutFocusedScreen()
    const shapeCount = elements.filter(({type}) => type.startsWith('RNSVG')).length
    contents[path] = {texts: texts.map(({text}) => text), shapeCount}
    await openPath('/')
  }
  screen.unmount()
  return contents
}

it('shows the same content on every screen with Reduce Motion as without', async () => {
  const expectedContents = await readScreens(false)

  expect(await readScreens(true)).toEqual(expectedContents)
}, 300_000)
