import {StyleSheet} from 'react-native'

import {TOUCH_TARGET} from '@styles/layout'

import {getText} from './focusedScreen'

function listHostAncestors({parent}) {
  if (!parent) return []
  return typeof parent.type === 'string' ? [parent, ...listHostAncestors(parent)] : listHostAncestors(parent)
}

const isHidden = ({props}) => props['aria-hidden'] || props.accessibilityElementsHidden

/** Pressable and the touchables pass `onClick` to their host view, and a pressable Text has `onPress`. */
function isControl({type, props}) {
  return type === 'TextInput' || Boolean(props.onClick ?? props.onPress ?? props.onAccessibilityAction)
}

/** A screen reader falls back to the text inside a control. An icon's glyph is in the private use area. */
function getLabel(element) {
  const {accessibilityLabel, 'aria-label': ariaLabel} = element.props
  return (ariaLabel ?? accessibilityLabel ?? getText(element)).replace(/\p{Private_Use}/gu, '').trim()
}

/** Jest runs no layout, so a control has to declare its size. */
function hasTouchTarget({props}) {
  const {width, minWidth, height, minHeight} = StyleSheet.flatten(props.style) ?? {}
  return (minWidth ?? width) >= TOUCH_TARGET && (minHeight ?? height) >= TOUCH_TARGET
}

/** Describes each control among the host `elements` that a screen reader can reach. */
export function describeControls(elements) {
  return elements.filter(isControl).flatMap(element => {
    const {type, props} = element
    const ancestors = listHostAncestors(element)
    if ([element, ...ancestors].some(isHidden)) return []
    return {
      testID: props.testID,
      role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
      label: getLabel(element),
      hasTouchTarget: hasTouchTarget(element),
      isNested: ancestors.some(ancestor => ancestor.props.accessible)
    }
  })
}
