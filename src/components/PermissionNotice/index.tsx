import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {Card} from '@components/Card'
import {IconTile} from '@components/IconTile'
import {MessageText} from '@components/MessageText'
import type {IconName} from '@data/models/appearance'
import {SPACING} from '@styles/layout'

interface Props {
  icon: IconName
  title: string
  message: string
  actionLabel: string
  onPress: () => void
}

/** A missing permission that limits a feature, with the action that grants it. */
export function PermissionNotice({icon, title, message, actionLabel, onPress}: Props): ReactElement {
  return (
    <Card>
      <View style={styles.row} aria-live="polite">
        <IconTile icon={icon} color="warning" />
        <MessageText title={title} message={message} />
      </View>
      <Button variant="secondary" label={actionLabel} onPress={onPress} />
    </Card>
  )
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: SPACING.md}})
