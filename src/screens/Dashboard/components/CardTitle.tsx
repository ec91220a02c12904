import {ActivityIndicator, StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import {METRICS} from '@data/models/metricTable'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

interface Props {
  type: MetricType
  isStar?: boolean
  isRefreshing?: boolean
}

export function CardTitle({type, isStar, isRefreshing}: Props): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const {icon, color} = METRICS[type]
  return (
    <View style={styles.title}>
      <Icon name={isStar ? 'star' : icon} size={16} color={color} />
      <Text variant={isStar ? 'overline' : 'labelLarge'} color={color} style={styles.name}>
        {t(`common.metric.${type}`)}
      </Text>
      {isRefreshing && (
        <ActivityIndicator
          aria-label={t('dashboard.card.refreshing')}
          color={colors.textMuted}
          style={styles.spinner}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  title: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6},
  name: {flexShrink: 1},
  spinner: {height: 16, transform: [{scale: 0.7}]}
})
