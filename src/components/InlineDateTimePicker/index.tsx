import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {getDayEnd, toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import type {DateTimePickerProps} from '@service/dateTimePicker/DateTimePicker'
import {useServices} from '@service/services'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

type Props = Pick<DateTimePickerProps, 'mode' | 'value' | 'accessibilityLabel' | 'onChange' | 'onClose'>

/** The platform's picker below a row of a ListCard, in the app's theme and locale. It offers no day after today. */
export function InlineDateTimePicker(props: Props): ReactElement {
  const {locale} = useLocalization()
  const {colors, isDark} = useTheme()
  const {clock, DateTimePicker} = useServices()
  return (
    <View style={styles.picker}>
      <DateTimePicker
        {...props}
        maximum={getDayEnd(toDayKey(clock.now())) - 1}
        colorScheme={isDark ? 'dark' : 'light'}
        accentColor={colors.accent}
        locale={locale}
      />
    </View>
  )
}

// The iOS calendar is about 320 pt wide, so it extends into the card's padding.
const styles = StyleSheet.create({picker: {alignItems: 'center', marginHorizontal: -SPACING.lg}})
