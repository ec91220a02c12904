import type {ReactElement} from 'react'

import {OpenSettingsButton} from '@components/OpenSettingsButton'
import {StateView} from '@components/StateView'
import type {DayRange} from '@data/models/time'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import {useHistoryStart} from '@queries/core/useHistoryStart'

/** Says why a chart starts late or is empty, when `period` begins before the readable history. */
export function HistoryLimitNotice({period}: {period: DayRange}): ReactElement | null {
  const {t, format} = useLocalization()
  const historyStart = useHistoryStart().data
  if (!historyStart || period.firstDay >= toDayKey(historyStart)) return null

  const message = t('metrics.empty.history', {date: format.date(toDayKey(historyStart), 'dayMonthYear')})
  return (
    <StateView icon="history" color="warning" title={t('metrics.empty.historyTitle')} message={message}>
      <OpenSettingsButton />
    </StateView>
  )
}
