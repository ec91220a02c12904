import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {SPACING} from '@styles/layout'

/** A section card's overline, with the date or period that the card covers. */
export function CardHeader({title, hint}: {title: string; hint?: string}): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="overline" style={styles.text}>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="bodySmall" color="textMuted" isTabular style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  },
  text: {flexShrink: 1}
})
