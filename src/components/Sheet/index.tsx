import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native'
import BottomSheet, {type BottomSheetBackgroundProps, BottomSheetScrollView} from '@gorhom/bottom-sheet'
import type {ReactElement, ReactNode} from 'react'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {useReducedMotion} from 'react-native-reanimated'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {IconButton} from '@components/IconButton'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'
import {applyOpacity, createStyles} from '@styles/theme'

interface Props {
  isOpen: boolean
  title: string
  onClose: () => void
  /** Mounted only while the sheet is open. */
  children: ReactNode
}

// The library's own background and handle are screen reader controls with English labels and no actions.

function SheetBackground({style}: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles()
  return <View style={[style, styles.background]} />
}

function SheetHandle(): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  )
}

/**
 * A bottom sheet as tall as its content, on the screen background so that cards look as they do on a screen.
 * The native modal round it keeps screen reader focus inside and handles Android's back button.
 */
export function Sheet({isOpen, title, onClose, children}: Props): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const insets = useSafeAreaInsets()
  const animationType = useReducedMotion() ? 'none' : 'fade'
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <GestureHandlerRootView style={styles.container}>
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onClose} />
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + SPACING.xxl}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            onClose={onClose}>
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, {paddingBottom: insets.bottom + SPACING.xl}]}>
                <View style={styles.header}>
                  <Text role="heading" variant="titleLarge" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const useStyles = createStyles(({colors, isDark}) => ({
  backdrop: {flex: 1, backgroundColor: applyOpacity(colors.backdrop, isDark ? 0.7 : 0.4)},
  container: {flex: 1},
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.background,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border
  },
  handleArea: {alignItems: 'center', padding: 10},
  handle: {width: 36, height: 4, borderRadius: 2, backgroundColor: colors.textMuted, opacity: 0.5},
  content: {paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1}
}))
