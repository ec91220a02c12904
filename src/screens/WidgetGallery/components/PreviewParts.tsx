import {Children, type ReactElement, type ReactNode} from 'react'
import {View} from 'react-native'

import {Card} from '@components/Card'
import {Icon} from '@components/Icon'
import {ProMark} from '@components/ProMark'
import {Text} from '@components/Text'
import type {IconName} from '@data/models/appearance'
import type {SnapshotMetric} from '@data/models/snapshot'
import {useIsLargeText} from '@hooks/useIsLargeText'
import type {Quantity} from '@i18n/format/quantity'

import {useStyles} from '../index.styled'

export function toQuantity(parts: SnapshotMetric['parts']): Quantity | null {
  return parts.length > 0 ? parts : null
}

/** Previews side by side at equal size, or stacked when text is large. */
export function PreviewRow({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {Children.map(children, child => (
        <View style={!isLargeText && styles.rowCell}>{child}</View>
      ))}
    </View>
  )
}

interface WidgetFrameProps {
  name: string
  testID: string
  /** Present on a locked widget. */
  onUnlock?: () => void
  children: ReactNode
}

/** A widget with its name below, as on a home screen. */
export function WidgetFrame({name, testID, onUnlock, children}: WidgetFrameProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.cell}>
      <Card testID={testID} style={styles.widget} onPress={onUnlock}>
        {children}
      </Card>
      <View style={styles.name}>
        <Text variant="bodySmall" color="textSecondary" align="center">
          {name}
        </Text>
        {onUnlock && <ProMark />}
      </View>
    </View>
  )
}

/** The empty and locked states. */
export function WidgetMessage({icon, title, message}: {icon: IconName; title: string; message: string}): ReactElement {
  return (
    <>
      <Icon name={icon} color="accent" size={26} />
      <View>
        <Text variant="titleSmall">{title}</Text>
        <Text variant="bodySmall" color="textSecondary">
          {message}
        </Text>
      </View>
    </>
  )
}
