import {type Role, ScrollView, StyleSheet} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {SCREEN_MARGIN, SPACING} from '@styles/layout'

/** Scrolls sideways from one edge of the screen to the other. */
export function HorizontalRow({role, children}: {role?: Role; children: ReactNode}): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN},
  content: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN}
})
