import {ActivityIndicator, StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {CardError} from '@components/CardError'
import {InlineAction} from '@components/InlineAction'
import {Text} from '@components/Text'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

import {type Completion, MAX_REQUESTED_COUNT} from '../hooks/useCompletedWorkouts'

/** Says why the totals lack distance and energy. */
export function CompletionNotice({completion}: {completion: Completion}): ReactElement | null {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const isLargeText = useIsLargeText()
  if (completion.status === 'complete') return null
  if (completion.status === 'failed') {
    return <CardError title={t('workouts.totals.title')} error={completion.error} onRetry={completion.retry} />
  }

  return (
    <View testID="totals-notice" style={[styles.notice, !isLargeText && styles.row]}>
      {completion.status === 'loading' && <ActivityIndicator size="small" color={colors.textMuted} />}
      <Text aria-live="polite" variant="bodySmall" color="textMuted" style={!isLargeText && styles.text}>
        {t(`workouts.totals.${completion.status}`, {limit: MAX_REQUESTED_COUNT})}
      </Text>
      {completion.status === 'onRequest' && (
        <InlineAction testID="load-totals" label={t('workouts.totals.load')} onPress={completion.request} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {alignItems: 'flex-start', columnGap: SPACING.sm, paddingHorizontal: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  text: {flex: 1}
})
