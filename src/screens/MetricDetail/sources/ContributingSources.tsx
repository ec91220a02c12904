import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Badge} from '@components/Badge'
import {Text} from '@components/Text'
import type {HealthSource} from '@data/models/sample'
import {useLocalization} from '@i18n/localization'
import {useContributingSourceIds} from '@queries/sources/useContributingSourceIds'
import {SPACING} from '@styles/layout'

import {useDebouncedDay} from '../hooks/useDebouncedDay'
import type {MetricView} from '../metricView'

export function ContributingSources({view, sources}: {view: MetricView; sources: HealthSource[]}): ReactElement {
  const {t, format} = useLocalization()
  const day = useDebouncedDay(view)
  const contributingIds = useContributingSourceIds(view.type, day).data
  return (
    <View testID="contributing-sources" accessible style={styles.row}>
      <Text variant="bodySmall" color="textMuted">
        {t(contributingIds?.length === 0 ? 'metrics.source.noContribution' : 'metrics.source.contributions', {
          date: format.relativeDay(day, view.today)
        })}
      </Text>
      {sources
        .filter(({id}) => contributingIds?.includes(id))
        .map(({id, name}) => (
          <Badge key={id} label={name} />
        ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
    paddingHorizontal: SPACING.xs
  }
})
