import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Text} from '@components/Text'
import {SCREEN_MARGIN, SPACING} from '@styles/layout'

interface Props {
  title: string
  overline?: string
  /** Controls at the trailing edge. */
  children?: ReactNode
}

/** The large title of a tab. */
export function TabHeader({title, overline, children}: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="headlineLarge" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 72,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm
  },
  titles: {flex: 1}
})
