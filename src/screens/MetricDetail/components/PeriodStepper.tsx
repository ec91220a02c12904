import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {IconButton} from '@components/IconButton'
import {InlineAction} from '@components/InlineAction'
import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import type {PeriodNavigation} from '../hooks/usePeriodNavigation'

export function PeriodStepper({navigation: {period, offset, setOffset}}: {navigation: PeriodNavigation}): ReactElement {
  const {t, format} = useLocalization()
  const isLargeText = useIsLargeText()
  const todayAction = offset > 0 && <InlineAction label={t('common.today')} onPress={() => setOffset(0)} />
  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <Text testID="period-label" variant="labelMedium" color="textSecondary" aria-live="polite" style={styles.label}>
          {format.dayRange(period)}
        </Text>
        {!isLargeText && todayAction}
        <IconButton
          testID="previous-period"
          icon="chevron-left"
          background={null}
          label={t('metrics.period.previous')}
          onPress={() => setOffset(offset + 1)}
        />
        <IconButton
          icon="chevron-right"
          background={null}
          label={t('metrics.period.next')}
          isDisabled={offset === 0}
          onPress={() => setOffset(offset - 1)}
        />
      </View>
      {isLargeText && todayAction && <View style={styles.actionRow}>{todayAction}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  stepper: {marginVertical: -SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center'},
  actionRow: {flexDirection: 'row', marginBottom: SPACING.sm},
  label: {flex: 1, paddingLeft: SPACING.xs, paddingVertical: SPACING.xs}
})
