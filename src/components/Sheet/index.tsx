import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, View} from 'react-native'
import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet'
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
            topInset={insets.top + SPACING.xxl}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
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
    backgroundColor: colors.background,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.border
  },
  handle: {backgroundColor: colors.textMuted, opacity: 0.5, width: 36},
  content: {paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1}
}))
