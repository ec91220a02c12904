import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import type {SleepDay, SleepSession} from '@data/models/sleep'
import {listStageTotals} from '@domain/sleep/sleepDurations'
import {type Localization, useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {DurationRow} from './DurationRow'
import {formatNight, type SleepCardProps, useSelectedSleepDay} from './sleepView'
import {StageChart} from './StageChart'
import {listStages, STAGE_COLORS} from './stages'

function getNote({main, inBed}: SleepDay, {t}: Localization): string | undefined {
  if (inBed) return t('sleep.stages.inBed', {source: inBed.sourceName})
  if (!main) return t('sleep.stages.shortSleep')
  return main.hasStages ? undefined : t('sleep.stages.noStages', {source: main.sourceName})
}

function StageTotals({session}: {session: SleepSession}): ReactElement[] {
  const {t, format} = useLocalization()
  const {fills} = useTheme()

  return listStageTotals(session, listStages(session)).map(({stage, minutes, sharePct}) => (
    <DurationRow
      key={stage}
      testID={`stage-total-${stage}`}
      label={t(`sleep.stages.name.${stage}`)}
      color={fills[STAGE_COLORS[stage]]}
      detail={session.hasStages && sharePct !== undefined ? format.percent(sharePct / 100) : undefined}
      minutes={minutes}
    />
  ))
}

/** The selected night in detail: its stages and naps, or what was recorded instead. */
export function StagesCard({view, sleepDays}: SleepCardProps): ReactElement | null {
  const localization = useLocalization()
  const {t, format} = localization
  const {fills, colors} = useTheme()
  const sleepDay = useSelectedSleepDay({view, sleepDays})
  if (!sleepDay) return null

  const {day, main, naps, inBed} = sleepDay
  const nightLabel = formatNight(day, view.today, localization)
  const note = getNote(sleepDay, localization)

  return (
    <Card testID="sleep-stages">
      {main ? (
        <>
          <StageChart session={main} nightLabel={nightLabel} />
          <Divider />
          <StageTotals session={main} />
          {naps.length > 0 && <Divider />}
        </>
      ) : (
        <SectionHeader variant="card" title={t('sleep.stages.title')} hint={nightLabel} />
      )}
      {naps.map(nap => (
        <DurationRow
          key={nap.start}
          testID="nap-duration"
          label={t(main ? 'sleep.stages.nap' : 'sleep.stages.name.asleep')}
          color={fills.body}
          detail={format.timeRange(nap)}
          minutes={nap.asleepMin}
        />
      ))}
      {inBed && (
        <DurationRow
          label={t('sleep.stages.inBedLabel')}
          color={colors.textMuted}
          detail={format.timeRange(inBed)}
          minutes={inBed.inBedMin}
        />
      )}
      {note && (
        <Text variant="bodySmall" color="textMuted">
          {note}
        </Text>
      )}
    </Card>
  )
}
