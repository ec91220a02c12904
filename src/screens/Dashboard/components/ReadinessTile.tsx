import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Gauge} from '@components/Gauge'
import {
  describeUnscoredReadiness,
  getReadinessColor,
  getReadinessFraction,
  getReadinessLabel
} from '@components/readinessAppearance'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import type {DayKey} from '@data/models/time'
import type {ScoredReadiness, UnscoredReadiness} from '@domain/readiness/readiness'
import {MISSING_VALUE} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useReadiness} from '@queries/scores/useReadiness'
import {RADIUS, SPACING} from '@styles/layout'

import {ScoreTile} from './ScoreTile'

const GAUGE_SIZE = 104
const UNSCORED_GAUGE_SIZE = 68
const VALUE_TEST_ID = 'readiness-value'

function Score({readiness}: {readiness: ScoredReadiness}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const color = getReadinessColor(readiness.score)
  return (
    <View style={styles.content}>
      <Gauge size={GAUGE_SIZE} fraction={getReadinessFraction(readiness)} color={color}>
        <Text testID={VALUE_TEST_ID} variant="headlineLarge">
          {format.number(readiness.score)}
        </Text>
      </Gauge>
      {readiness.isProvisional && (
        <Text variant="bodySmall" color="textMuted" align="center">
          {t('scores.readiness.provisional')}
        </Text>
      )}
      <Badge label={getReadinessLabel(readiness.score, localization)} color={color} />
    </View>
  )
}

function MissingScore({readiness}: {readiness: UnscoredReadiness}): ReactElement {
  const {title, hint} = describeUnscoredReadiness(readiness, useToday(), useLocalization())
  return (
    <View style={styles.content}>
      <Gauge size={UNSCORED_GAUGE_SIZE} fraction={getReadinessFraction(readiness)}>
        <Text variant="titleLarge" color="textSecondary" aria-hidden>
          {MISSING_VALUE}
        </Text>
      </Gauge>
      <Text testID={VALUE_TEST_ID} variant="titleSmall" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center">
        {hint}
      </Text>
    </View>
  )
}

export function ReadinessTile({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const today = useToday()
  return (
    <ScoreTile
      title={t('common.readiness')}
      query={useReadiness(day)}
      valueTestID={VALUE_TEST_ID}
      onPress={() => navigation.navigate('Readiness', day === today ? undefined : {day})}
      skeleton={
        <View style={styles.content}>
          <Gauge size={GAUGE_SIZE} fraction={0} />
          <Skeleton width={96} height={24} radius={RADIUS.md} />
        </View>
      }>
      {readiness =>
        readiness.status === 'scored' ? <Score readiness={readiness} /> : <MissingScore readiness={readiness} />
      }
    </ScoreTile>
  )
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', justifyContent: 'space-between', gap: SPACING.xs}
})
