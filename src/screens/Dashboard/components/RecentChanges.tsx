import {StyleSheet} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {IconTile} from '@components/IconTile'
import {ListCard} from '@components/ListCard'
import {SectionBoundary} from '@components/SectionBoundary'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {DayKey} from '@data/models/time'
import type {MetricChange} from '@domain/metrics/summary'
import {useLocalization} from '@i18n/localization'
import {describeChange, formatSummaryRuns} from '@i18n/metricSummary'
import {useRecentChanges} from '@queries/metrics/useRecentChanges'
import {SPACING} from '@styles/layout'

function ChangeRow({change, day}: {change: MetricChange; day: DayKey}): ReactElement {
  const localization = useLocalization()
  const navigation = useNavigation()
  const {type} = change
  const summary = {kind: 'percentChange', ...change} as const
  const description = describeChange(localization, type, summary)
  return (
    <Touchable
      testID={`change-${type}`}
      onPress={() => navigation.navigate('MetricDetail', {type, day})}
      style={styles.row}>
      {description && <IconTile icon={description.icon} color={description.color} />}
      <Text variant="bodyMedium" color="textSecondary" style={styles.sentence}>
        {formatSummaryRuns(localization, type, summary).map(({text, isEmphasized}, index) =>
          isEmphasized ? (
            <Text key={index} variant="bodyMedium" weight="semiBold">
              {text}
            </Text>
          ) : (
            text
          )
        )}
      </Text>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  )
}

/** The three largest changes. There may be none, so there is no skeleton. */
export function RecentChanges({day}: {day: DayKey}): ReactElement {
  const {t} = useLocalization()
  return (
    <SectionBoundary title={t('dashboard.recentChanges')} query={useRecentChanges(day)} skeleton={null}>
      {changes =>
        changes.length > 0 && (
          <ListCard>
            {changes.map(change => (
              <ChangeRow key={change.type} change={change} day={day} />
            ))}
          </ListCard>
        )
      }
    </SectionBoundary>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md},
  sentence: {flex: 1}
})
