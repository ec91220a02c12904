import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {SectionBoundary} from '@components/SectionBoundary'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {METRICS} from '@data/models/metricTable'
import type {DailyScores} from '@data/models/scores'
import type {DayKey} from '@data/models/time'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useDailyScores} from '@queries/scores/useDailyScores'

/** A value of 0 also means missing data, so only the values that are present get a row. */
function ContextRows({scores}: {scores: DailyScores}): ReactElement | null {
  const {date, sleepDebtMin, acuteLoad, stressFlag} = scores
  const {t, format} = useLocalization()
  const navigation = useNavigation()
  if (sleepDebtMin === 0 && acuteLoad === 0 && !stressFlag) return null
  return (
    <>
      <SectionHeader title={t('scores.readiness.context.title')} hint={t('scores.readiness.context.hint')} />
      <ListCard>
        {sleepDebtMin > 0 && (
          <ListRow
            isEmphasized
            testID="context-sleep-debt"
            icon={METRICS.sleep.icon}
            color={METRICS.sleep.color}
            title={t('common.sleepDebt')}
            subtitle={t('scores.readiness.context.sleepDebtDetail', {
              duration: joinQuantity(format.duration(sleepDebtMin))
            })}
            onPress={() => navigation.navigate('MetricDetail', {type: 'sleep', day: date})}
          />
        )}
        {acuteLoad > 0 && (
          <ListRow
            isEmphasized
            testID="context-load"
            icon="run"
            color="exercise"
            title={t('common.trainingLoad')}
            subtitle={t('scores.load.acuteCaption', {load: format.number(acuteLoad)})}
            onPress={() => navigation.navigate('TrainingLoad', {day: date})}
          />
        )}
        {stressFlag && (
          <ListRow
            isEmphasized
            icon="pulse"
            color="warning"
            title={t('scores.readiness.context.stress')}
            subtitle={t('scores.readiness.context.stressDetail')}
          />
        )}
      </ListCard>
    </>
  )
}

/** The day's other scores, which help to read Readiness but are not part of it. */
export function DayContext({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  return (
    <SectionBoundary
      title={t('scores.readiness.context.title')}
      query={useDailyScores(day)}
      skeleton={
        <Card>
          <Skeleton height={40} />
          <Skeleton height={40} />
        </Card>
      }>
      {scores => <ContextRows scores={scores} />}
    </SectionBoundary>
  )
}
