import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {ActivityRings, RING_COLORS} from '@components/ActivityRings'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {joinQuantity, MISSING_VALUE} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {ActivityRing} from '@queries/metrics/loadActivityRings'
import {RADIUS, SPACING} from '@styles/layout'

const RINGS_SIZE = 100
/** In a narrower window, each value moves under its label. */
const MIN_ROW_LAYOUT_WIDTH = 360

/** The three rings beside their values and goals. */
export function RingSummary({rings}: {rings: ActivityRing[]}): ReactElement {
  const {t, format} = useLocalization()
  const isStacked = useIsNarrow(MIN_ROW_LAYOUT_WIDTH)
  const isLargeText = useIsLargeText()
  return (
    <View style={isLargeText ? styles.column : styles.summary}>
      <ActivityRings size={RINGS_SIZE} fractions={rings.map(({value, goal}) => (value ?? 0) / goal)} />
      <View style={isLargeText ? styles.column : styles.rows}>
        {rings.map(({type, value, goal, isGranted}, index) => (
          <View key={type} style={!isStacked && styles.row}>
            <Text variant="labelLarge" color={RING_COLORS[index]}>
              {t(`common.ring.${type}`)}
            </Text>
            {isGranted ? (
              <ValueText
                testID={`ring-value-${type}`}
                variant="titleMedium"
                quantity={[
                  {
                    value: value === null ? MISSING_VALUE : format.metricNumber(type, value),
                    unit: t('dashboard.activity.goal', {goal: joinQuantity(format.metric(type, goal))})
                  }
                ]}
              />
            ) : (
              <Text variant="bodyMedium" color="textMuted">
                {t('dashboard.activity.noAccess')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  )
}

export function RingSummarySkeleton(): ReactElement {
  return (
    <View style={styles.summary}>
      <Skeleton width={RINGS_SIZE} height={RINGS_SIZE} radius={RADIUS.full} />
      <View style={styles.rows}>
        {RING_COLORS.map(color => (
          <Skeleton key={color} height={20} />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  column: {gap: SPACING.md},
  rows: {flex: 1, gap: 10},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm
  }
})
