import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import type {ScoredReadiness} from '@domain/readiness/readiness'
import {BASE_SCORE, READINESS_TERMS} from '@domain/readiness/readinessScore'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {SPACING} from '@styles/layout'

import {describeHrvWindow} from '../index.util'
import {TermRow} from './TermRow'

interface Props {
  readiness: ScoredReadiness
  /** Heads the breakdown with its date, as for a day that is selected in the history. */
  isDated?: boolean
}

/** The points that lead from 50 to the score. */
export function Breakdown({readiness, isDated}: Props): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {day, score, unclampedScore, isProvisional} = readiness
  const title = t(day === useToday() ? 'scores.readiness.breakdown.titleToday' : 'scores.readiness.breakdown.title')
  const notes = [
    score !== unclampedScore && t('scores.readiness.breakdown.clamped', {total: format.number(unclampedScore), score}),
    isProvisional && t('scores.readiness.provisionalNote'),
    describeHrvWindow(readiness, localization)
  ].filter(note => note !== false)

  return (
    <>
      <SectionHeader
        title={isDated ? format.date(day, 'long') : title}
        variant={isDated ? 'overline' : 'titleMedium'}
        hint={t('scores.readiness.breakdown.startsAt', {score: BASE_SCORE})}
      />
      <ListCard>
        {READINESS_TERMS.map(term => (
          <TermRow key={term} term={term} readiness={readiness} />
        ))}
      </ListCard>
      {notes.map(note => (
        <Text key={note} variant="bodySmall" color="textMuted" style={styles.note}>
          {note}
        </Text>
      ))}
    </>
  )
}

const styles = StyleSheet.create({note: {paddingHorizontal: SPACING.xs, marginTop: -SPACING.xs}})
