import {type ReactElement, type ReactNode, use} from 'react'
import {KeyboardAvoidingView, ScrollView, type ScrollViewProps, View} from 'react-native'
import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {useIsLargeText} from '@hooks/useIsLargeText'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {useScrollOverflow} from './useScrollOverflow'

interface Props extends Pick<ScrollViewProps, 'refreshControl' | 'testID'> {
  /** A ScreenHeader or TabHeader. It is fixed while the content scrolls. */
  header?: ReactNode
  /** Stays above the keyboard and the home indicator. At large text sizes it scrolls, since it would hide the content. */
  footer?: ReactNode
  /** Drawn behind everything, under the status bar too. */
  backdrop?: ReactNode
  /** False when `children` is a list that scrolls by itself; give that list `useScreenContentStyle()`. */
  isScrollable?: boolean
  children: ReactNode
}

/** The bottom safe area, unless the tab bar already covers it. */
function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets()
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0
}

/** The padding of a screen's scrolling content. */
export function useScreenContentStyle(): {paddingHorizontal: number; paddingTop: number; paddingBottom: number} {
  return {paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: useBottomInset() + SPACING.xxl}
}

/** Safe areas, keyboard avoidance and a scrolling column with 12 pt between children. */
export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  refreshControl,
  testID,
  children
}: Props): ReactElement {
  const styles = useStyles()
  const {top} = useSafeAreaInsets()
  const bottomInset = useBottomInset()
  const contentStyle = useScreenContentStyle()
  const isLargeText = useIsLargeText()
  const hasFixedFooter = Boolean(footer) && !(isScrollable && isLargeText)
  const {isOverflowing, measurementProps} = useScrollOverflow()
  return (
    <KeyboardAvoidingView testID={testID} behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={{paddingTop: top}}>{header}</View>
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[styles.content, contentStyle, hasFixedFooter && styles.contentAboveFooter]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshControl={refreshControl}
          {...(hasFixedFooter && measurementProps)}>
          {children}
          {footer && !hasFixedFooter && <View style={styles.scrollingFooter}>{footer}</View>}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {hasFixedFooter && (
        <View
          style={[
            styles.fixedFooter,
            isOverflowing && styles.footerEdge,
            {paddingBottom: Math.max(bottomInset, SPACING.lg)}
          ]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  )
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md},
  contentAboveFooter: {paddingBottom: SPACING.md},
  fixedFooter: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.sm,
    gap: SPACING.xs,
    borderTopWidth: 1,
    borderColor: 'transparent'
  },
  footerEdge: {borderColor: colors.border},
  scrollingFooter: {marginTop: 'auto', gap: SPACING.xs}
}))
