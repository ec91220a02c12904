import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Logo} from '@components/Logo'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import type {CardContent} from './CardContent'
import {CardText} from './CardText'

interface Props {
  content: CardContent
  colors: Record<'title' | 'date' | 'logo' | 'appName', string>
}

export function CardHeader({content, colors}: Props): ReactElement {
  const {t} = useLocalization()
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <CardText variant="title" color={colors.title}>
          {content.title}
        </CardText>
        <CardText variant="body" color={colors.date}>
          {content.date}
        </CardText>
      </View>
      <View style={styles.brand}>
        <Logo size={20} color={colors.logo} />
        <CardText variant="strong" color={colors.appName}>
          {t('common.appName')}
        </CardText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm},
  titles: {flex: 1},
  brand: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs}
})
