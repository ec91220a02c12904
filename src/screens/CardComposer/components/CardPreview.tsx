import {View} from 'react-native'
import type {ReactElement, ReactNode, Ref} from 'react'

import {useViewSize} from '@hooks/useViewSize'
import {RADIUS} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {CARD_SIZE} from '../card/layout'

interface Props {
  /** Receives the unscaled card with square corners, which is the view to capture. */
  cardRef: Ref<View>
  accessibilityLabel: string
  children: ReactNode
}

export function CardPreview({cardRef, accessibilityLabel, children}: Props): ReactElement {
  const styles = useStyles()
  const {size, onLayout} = useViewSize()
  const scale = size ? size.width / CARD_SIZE.width : 1
  return (
    <View
      testID="card-preview"
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={styles.frame}>
      <View style={[styles.scaledCard, {transform: [{scale}]}]}>
        <View ref={cardRef} collapsable={false} style={CARD_SIZE}>
          {children}
        </View>
      </View>
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    aspectRatio: CARD_SIZE.width / CARD_SIZE.height,
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface
  },
  scaledCard: {...CARD_SIZE, position: 'absolute', transformOrigin: 'top left'}
}))
