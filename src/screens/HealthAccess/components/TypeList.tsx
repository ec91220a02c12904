import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Card} from '@components/Card'
import {Text} from '@components/Text'
import type {ReadType} from '@data/models/access'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

interface Props {
  title: string
  caption?: string
  types: readonly (ReadType | 'effort')[]
  isDenied?: boolean
  testID: string
}

export function TypeList({title, caption, types, isDenied, testID}: Props): ReactElement | null {
  const {t} = useLocalization()
  if (types.length === 0) return null

  function getTypeName(type: ReadType | 'effort'): string {
    if (type === 'workouts') return t('common.tab.Workouts')
    return type === 'effort' ? t('settings.access.effort') : t(`common.metric.${type}`)
  }

  return (
    <Card testID={testID}>
      <Text role="heading" variant="titleSmall">
        {title}
      </Text>
      <View style={styles.badges}>
        {types.map(type => (
          <Badge key={type} label={getTypeName(type)} color={isDenied ? 'warning' : undefined} />
        ))}
      </View>
      {caption && (
        <Text variant="bodySmall" color="textMuted">
          {caption}
        </Text>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({badges: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm}})
