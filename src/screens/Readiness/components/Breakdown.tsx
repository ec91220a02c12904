import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Divider} from '@components/Divider'
import {ListCard} from '@components/ListCard'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import type {ScoredReadiness} from '@domain/readiness/readiness'
import {BASE_SCORE, READINESS_TERMS} from '@domain/readiness/readinessScore'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {SPACING} from '@styles/layout'

import {listBreakdownNotes} from '../index.util'
import {TermRow} from './TermRow'

interface Props {
  readiness: ScoredReadiness
}

function renderTermRows(readiness: ScoredReadiness): ReactElement[] {
  return READINESS_TERMS.map(term => <TermRow key={term} term={term} readiness={readiness} />)
}

function Notes({readiness}: Props): ReactElement {
  return (
    <View style={styles.notes}>
      {listBreakdownNotes(readiness, useLocalization()).map(note => (
        <Text key={note} variant="bodySmall" color="textMuted">
          {note}
        </Text>
      ))}
    </View>
  )
}

/** The points that lead from 50 to the score. */
export function BreakdownSection({readiness}: Props): ReactElement {
  const {t} = useLocalization()
  const isToday = readiness.day === useToday()
  return (
    <>
      <SectionHeader
        title={t(isToday ? 'scores.readiness.breakdown.titleToday' : 'scores.readiness.breakdown.title')}
        hint={t('scores.readiness.breakdown.startsAt', {score: BASE_SCORE})}
      />
      <ListCard>{renderTermRows(readiness)}</ListCard>
      <Notes readiness={readiness} />
    </>
  )
}

/** The same points at the end of the history's card, which sets them apart from the sections of the screen's day. */
export function DatedBreakdown({readiness}: Props): ReactElement {
  const {t, format} = useLocalization()
  return (
    <>
      <Divider />
      <View>
        <SectionHeader
          variant="card"
          title={format.date(readiness.day, 'long')}
          hint={t('scores.readiness.breakdown.startsAt', {score: BASE_SCORE})}
        />
        {renderTermRows(readiness)}
        <Notes readiness={readiness} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({notes: {gap: SPACING.sm}})
