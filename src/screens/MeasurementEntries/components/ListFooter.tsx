import {ActivityIndicator} from 'react-native'
import type {ReactElement} from 'react'

import {InlineHealthError} from '@components/InlineHealthError'
import {Text} from '@components/Text'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import type {EntryList} from '@queries/body/loadEntries'
import {useHistoryStart} from '@queries/core/useHistoryStart'
import {useTheme} from '@styles/theme'

interface Props {
  list: EntryList
  error: Error | null
  onRetry: () => void
}

export function ListFooter({list, error, onRetry}: Props): ReactElement {
  const {t, format} = useLocalization()
  const {colors} = useTheme()
  const historyStart = useHistoryStart().data

  if (error) return <InlineHealthError error={error} onRetry={onRetry} />
  if (list.hasMore) return <ActivityIndicator color={colors.textMuted} aria-label={t('common.loading')} />
  return (
    <Text variant="bodySmall" color="textMuted" align="center">
      {historyStart
        ? t('body.entries.historyLimit', {date: format.date(toDayKey(historyStart), 'dayMonthYear')})
        : t('body.entries.count', {count: list.entries.length})}
    </Text>
  )
}
