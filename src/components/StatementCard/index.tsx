import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {IconTile} from '@components/IconTile'
import {Text} from '@components/Text'
import type {AccentColor, IconName} from '@data/models/appearance'
import {SPACING} from '@styles/layout'

interface Props {
  icon: IconName
  color: AccentColor
  title: string
  message: string
}

/** A titled paragraph of a legal or informational page. */
export function StatementCard({icon, color, title, message}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} color={color} size={32} />
        <Text role="heading" variant="titleSmall" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text color="textSecondary">{message}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  title: {flex: 1}
})
