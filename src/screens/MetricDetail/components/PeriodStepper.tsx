import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {IconButton} from '@components/IconButton'
import {InlineAction} from '@components/InlineAction'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import type {PeriodNavigation} from '../hooks/usePeriodNavigation'

export function PeriodStepper({navigation: {period, offset, setOffset}}: {navigation: PeriodNavigation}): ReactElement {
  const {t, format} = useLocalization()
  return (
    <View style={styles.row}>
      <Text testID="period-label" variant="labelMedium" color="textSecondary" aria-live="polite" style={styles.label}>
        {format.dayRange(period)}
      </Text>
      {offset > 0 && <InlineAction label={t('common.today')} onPress={() => setOffset(0)} />}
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
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm},
  label: {flex: 1, paddingLeft: SPACING.xs}
})
