import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Card} from '@components/Card'
import {IconTile} from '@components/IconTile'
import {Text} from '@components/Text'
import type {AccentColor, IconName} from '@data/models/appearance'
import {SPACING} from '@styles/layout'

interface Props {
  icon: IconName
  color?: AccentColor
  title: string
  message: string
  /** Buttons that say what to do next. */
  children?: ReactNode
  /** Set on the title. */
  testID?: string
}

/** A card for an empty, blocked or failed state. */
export function StateView({icon, color = 'accent', title, message, children, testID}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View aria-live="polite" style={styles.summary}>
        <IconTile icon={icon} color={color} size={52} />
        <Text testID={testID} role="heading" variant="titleMedium" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="bodyMedium" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xl},
  summary: {alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs},
  title: {marginTop: SPACING.xs}
})
