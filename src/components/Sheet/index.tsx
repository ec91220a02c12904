import {KeyboardAvoidingView, Modal, Pressable, StyleSheet} from 'react-native'
import type {ReactElement} from 'react'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {useReducedMotion} from 'react-native-reanimated'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {SPACING} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

import {SheetPanel, type SheetPanelProps} from './SheetPanel'

interface Props extends SheetPanelProps {
  /** `children` are mounted only while this is true. */
  isOpen: boolean
}

/** A bottom sheet. The native modal around it keeps screen reader focus inside and handles Android's back button. */
export function Sheet({isOpen, ...panelProps}: Props): ReactElement {
  const styles = useStyles()
  const {top} = useSafeAreaInsets()
  const animationType = useReducedMotion() ? 'none' : 'fade'
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={panelProps.onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <GestureHandlerRootView style={[styles.container, {paddingTop: top + SPACING.xxl}]}>
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={panelProps.onClose} />
          <SheetPanel {...panelProps} />
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createStyles(({colors, isDark}) => ({
  backdrop: {flex: 1, backgroundColor: applyOpacity(colors.backdrop, isDark ? 0.7 : 0.4)},
  container: {flex: 1, justifyContent: 'flex-end', overflow: 'hidden'}
}))
