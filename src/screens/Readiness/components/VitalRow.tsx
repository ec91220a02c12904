import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {TypicalRangeBar} from '@components/TypicalRangeBar'
import {ValueText} from '@components/ValueText'
import {MIN_BASELINE_DAY_COUNT} from '@domain/statistics/baseline'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {OvernightVital} from '@queries/sleep/loadOvernightVitals'
import {SPACING} from '@styles/layout'

/** In a narrower window, the range bar moves below the name. */
const MIN_ROW_LAYOUT_WIDTH = 360

export function VitalRow({vital}: {vital: OvernightVital}): ReactElement {
  const {type, value, typicalRange, position, baselineNightCount} = vital
  const {t, format} = useLocalization()
  const isLargeText = useIsLargeText()
  const isStacked = useIsNarrow(MIN_ROW_LAYOUT_WIDTH) || isLargeText
  const name = t(`common.metric.${type}`)
  const quantity = value === undefined ? null : format.metric(type, value)
  // Includes this night, as the calibration count of Readiness does.
  const nightCount = baselineNightCount + (value === undefined ? 0 : 1)
  const progressText = t('sleep.vitals.progress', {nights: nightCount, required: MIN_BASELINE_DAY_COUNT})
  const labelParts = [
    name,
    quantity ? joinQuantity(quantity) : t('common.state.noData'),
    position && t(`sleep.vitals.position.${position}`),
    typicalRange ? t('sleep.vitals.typicalRange', {range: format.metricRange(type, typicalRange)}) : progressText
  ]

  const rangeView = typicalRange ? (
    <TypicalRangeBar type={type} range={typicalRange} value={value} />
  ) : (
    <Text variant="labelSmall" color="textMuted" align={isStacked ? 'left' : 'center'}>
      {progressText}
    </Text>
  )

  return (
    <View accessible aria-label={labelParts.filter(Boolean).join(', ')} style={styles.vital}>
      <View style={!isLargeText && styles.row}>
        <View style={!isLargeText && styles.name}>
          <Text variant="bodyMedium" color="textSecondary">
            {name}
          </Text>
          {position && position !== 'within' && (
            <Text variant="labelMedium" color="warning">
              {t(`sleep.vitals.position.${position}`)}
            </Text>
          )}
        </View>
        {!isStacked && <View style={styles.range}>{rangeView}</View>}
        <ValueText
          testID={`overnight-${type}`}
          variant="titleSmall"
          align={isLargeText ? 'left' : 'right'}
          quantity={quantity}
          style={styles.value}
        />
      </View>
      {isStacked && rangeView}
    </View>
  )
}

const styles = StyleSheet.create({
  vital: {justifyContent: 'center', gap: SPACING.xs, minHeight: 54, paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  name: {flex: 6},
  range: {flex: 5},
  value: {minWidth: 72}
})
