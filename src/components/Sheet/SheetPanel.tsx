import {type ReactElement, type ReactNode, useEffect} from 'react'
import {ScrollView, View} from 'react-native'
import {Gesture, GestureDetector} from 'react-native-gesture-handler'
import Animated, {Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming} from 'react-native-reanimated'
import {useSafeAreaInsets} from 'react-native-safe-area-context'
import {scheduleOnRN} from 'react-native-worklets'

import {IconButton} from '@components/IconButton'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {DURATION_MS, SCREEN_MARGIN, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

const ENTRY_OFFSET = 240
const DRAG_START_DISTANCE = 8
const CLOSE_DISTANCE = 90
/** In points per second. */
const CLOSE_VELOCITY = 800
/** Longer than the modal's fade, so that only a sheet whose owner keeps it open is seen to return. */
const RETURN_DELAY_MS = 400
const SLIDE_TIMING = {duration: DURATION_MS.transition, easing: Easing.out(Easing.cubic)}

export interface SheetPanelProps {
  title: string
  onClose: () => void
  children: ReactNode
}

/** As tall as its content, on the screen background so that cards look as on a screen. A drag on its header closes it. */
export function SheetPanel({title, onClose, children}: SheetPanelProps): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const {bottom} = useSafeAreaInsets()
  const offsetY = useSharedValue(ENTRY_OFFSET)
  const slideStyle = useAnimatedStyle(() => ({transform: [{translateY: offsetY.get()}]}))

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY])

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(event => offsetY.set(Math.max(event.translationY, 0)))
    .onEnd(event => {
      const shouldClose = event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY
      offsetY.set(withDelay(shouldClose ? RETURN_DELAY_MS : 0, withTiming(0, SLIDE_TIMING)))
      if (shouldClose) scheduleOnRN(onClose)
    })

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" maxFontSizeMultiplier={1.5} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: bottom + SPACING.xl}]}>
        {children}
      </ScrollView>
    </Animated.View>
  )
}

const useStyles = createStyles(({colors}) => ({
  panel: {
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    boxShadow: `0 -1px 0 ${colors.border}`
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: 2,
    backgroundColor: colors.textMuted,
    opacity: 0.5
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.md
  },
  title: {flex: 1},
  content: {paddingHorizontal: SCREEN_MARGIN, gap: SPACING.md}
}))
