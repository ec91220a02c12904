import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {HOUR_MS, MINUTE_MS} from '@data/models/time'
import {STRESS_RULE} from '@domain/stress/stressRule'
import {joinQuantityNoBreak} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'

export function ConditionList(): ReactElement {
  const {t, format} = useLocalization()
  const percent = format.percent(STRESS_RULE.hrvDropFraction)
  const bpm = joinQuantityNoBreak(format.metric('heartRate', STRESS_RULE.heartRateRiseBpm))
  const minutes = STRESS_RULE.workoutRecoveryMs / MINUTE_MS
  const hours = STRESS_RULE.cooldownMs / HOUR_MS
  return (
    <ListCard>
      <ListRow
        icon="heart-pulse"
        color="heart"
        title={t('widgets.stress.condition.hrv', {percent, days: STRESS_RULE.baselineDayCount})}
      />
      <ListRow icon="pulse" color="heart" title={t('widgets.stress.condition.heartRate', {bpm})} />
      <ListRow icon="run" color="exercise" title={t('widgets.stress.condition.workout', {minutes})} />
      <ListRow icon="timer-sand" color="body" title={t('widgets.stress.condition.cooldown', {hours})} />
    </ListCard>
  )
}
