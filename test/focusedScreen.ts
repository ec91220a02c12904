import {act, screen} from '@testing-library/react-native'

const LAYOUT_EVENT = {nativeEvent: {layout: {x: 0, y: 0, width: 340, height: 180}}, persist: () => {}}

const measuredViews = new WeakSet()

export function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('')
}

/**
 * What the user sees, in one pass over the tree that skips covered screens and inactive tabs.
 * `elements` are the host elements in order, and `touchableElements` those that no open sheet covers.
 */
function readFocusedScreen() {
  const result = {route: undefined, navigation: undefined, sheet: undefined, elements: [], texts: []}
  const sheetElements = []

  function visitElement(element, isInSheet, isInText) {
    const {route, navigation} = element.props
    if (route?.key && navigation?.isFocused) {
      if (!navigation.isFocused()) return
      Object.assign(result, {route, navigation})
    }
    if (element.type === 'Modal') result.sheet = element
    if (element.type === 'Text' && !isInText) result.texts.push({element, text: getText(element)})
    if (typeof element.type === 'string') result.elements.push(element)
    if (typeof element.type === 'string' && isInSheet) sheetElements.push(element)
    for (const child of element.children) {
      if (typeof child === 'string') continue
      visitElement(child, isInSheet || element.type === 'Modal', isInText || element.type === 'Text')
    }
  }

  visitElement(screen.UNSAFE_root, false, false)
  return {...result, touchableElements: result.sheet ? sheetElements : result.elements}
}

/** Gives each new view a size, as native layout does, so that charts and routes draw their paths. */
export function layOutFocusedScreen() {
  const focusedScreen = readFocusedScreen()
  const views = focusedScreen.elements.filter(view => view.type === 'View' && view.props.onLayout)
  const newViews = views.filter(view => !measuredViews.has(view))
  if (newViews.length === 0) return focusedScreen

  newViews.forEach(view => measuredViews.add(view))
  act(() => newViews.forEach(view => view.props.onLayout(LAYOUT_EVENT)))
  return readFocusedScreen()
}
