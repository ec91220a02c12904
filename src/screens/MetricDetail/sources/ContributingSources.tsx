import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import type {HealthSource} from '@data/models/sample'
import {useLocalization} from '@i18n/localization'
import {useContributingSourceIds} from '@queries/sources/useContributingSourceIds'
import {SPACING} from '@styles/layout'

import {useDebouncedDay} from '../hooks/useDebouncedDay'
import type {MetricView} from '../metricView'

/** Names the sources behind the selected day's value. Until they are known, the date alone holds the line. */
export function ContributingSources({view, sources}: {view: MetricView; sources: HealthSource[]}): ReactElement {
  const {t, format} = useLocalization()
  const day = useDebouncedDay(view)
  const contributingIds = useContributingSourceIds(view.type, day).data
  const date = format.relativeDay(day, view.today)
  const names = sources.filter(({id}) => contributingIds?.includes(id)).map(({name}) => name)
  const sentence =
    names.length > 0
      ? t('metrics.source.contributions', {date, names: names.join(', ')})
      : t('metrics.source.noContribution', {date})

  return (
    <Text testID="contributing-sources" variant="bodySmall" color="textMuted" style={styles.text}>
      {contributingIds ? sentence : date}
    </Text>
  )
}

const styles = StyleSheet.create({text: {paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs}})
