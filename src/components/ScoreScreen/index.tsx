import type {ReactElement, ReactNode} from 'react'

import {Disclaimer} from '@components/Disclaimer'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {Text} from '@components/Text'
import type {DayKey} from '@data/models/time'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'

import {type Explanation, ExplanationSheet} from './ExplanationSheet'

interface Props {
  title: string
  explanation: Explanation
  day: DayKey
  children: ReactNode
}

/** The frame of Readiness and Training Load. It names `day` unless that is today. */
export function ScoreScreen({title, explanation, day, children}: Props): ReactElement {
  const {format} = useLocalization()
  const today = useToday()
  return (
    <Screen
      refreshControl={<HealthRefreshControl />}
      header={<ScreenHeader title={title} action={<ExplanationSheet explanation={explanation} />} />}>
      {day !== today && (
        <Text variant="overline" color="accent" align="center">
          {format.date(day, 'full')}
        </Text>
      )}
      {children}
      <Disclaimer />
    </Screen>
  )
}
