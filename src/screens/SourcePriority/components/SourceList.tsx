import {type ReactElement, useState} from 'react'
import {AccessibilityInfo, StyleSheet} from 'react-native'
import {sort} from 'd3-array'
import {Gesture} from 'react-native-gesture-handler'
import ReorderableList, {reorderItems} from 'react-native-reorderable-list'
import useLatestCallback from 'use-latest-callback'

import {useScreenContentStyle} from '@components/Screen'
import {SectionHeader} from '@components/SectionHeader'
import type {StoredMetricType} from '@domain/metrics/metricTypes'
import {getPriorityRank} from '@domain/sources/sourcePreferences'
import {useSourceSettings} from '@hooks/useSourceSettings'
import {useLocalization} from '@i18n/localization'
import type {SourceDetails} from '@queries/sources/useSourceDetails'
import {SPACING} from '@styles/layout'

import {SourceListFooter} from './SourceListFooter'
import {SourceRow} from './SourceRow'

const HORIZONTAL_PAN_OFFSET = 20

interface Props {
  type: StoredMetricType
  sources: SourceDetails[]
}

export function SourceList({type, sources}: Props): ReactElement {
  const {t} = useLocalization()
  const contentStyle = useScreenContentStyle()
  const {priorityIds, disabledIds, saveSourceSettings} = useSourceSettings(type)
  // A horizontal movement activates it late, which leaves the swipe back to the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan()
      .withTestId('source-drag')
      .activeOffsetX([-HORIZONTAL_PAN_OFFSET, HORIZONTAL_PAN_OFFSET])
      .activeOffsetY([0, 0])
  )

  // The settings are applied here too, so that a dropped row keeps its index until the query has reloaded.
  const rows = sort(sources, ({id}) => getPriorityRank(priorityIds, id)).map(source => ({
    ...source,
    isEnabled: !disabledIds.includes(source.id)
  }))

  // The list can call the `onReorder` of an earlier render.
  const moveSource = useLatestCallback((from: number, to: number): void => {
    const orderedIds = reorderItems(rows, from, to).map(({id}) => id)
    saveSourceSettings({priorityIds: [...new Set([...orderedIds, ...priorityIds])]})
    AccessibilityInfo.announceForAccessibility(t('sources.moved', {name: rows[from].name, position: to + 1}))
  })

  function toggleSource(sourceId: string, isEnabled: boolean): void {
    const otherIds = disabledIds.filter(id => id !== sourceId)
    saveSourceSettings({disabledIds: isEnabled ? otherIds : [...otherIds, sourceId]})
  }

  return (
    <ReorderableList
      testID="source-list"
      data={rows}
      keyExtractor={({id}) => id}
      panGesture={panGesture}
      onReorder={({from, to}) => moveSource(from, to)}
      contentContainerStyle={contentStyle}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <SectionHeader title={t('sources.listTitle')} hint={rows.length > 1 ? t('sources.dragHint') : undefined} />
      }
      ListFooterComponent={<SourceListFooter type={type} areAllOff={rows.every(row => !row.isEnabled)} />}
      renderItem={({item, index}) => (
        <SourceRow
          source={item}
          index={index}
          sourceCount={rows.length}
          onToggle={isEnabled => toggleSource(item.id, isEnabled)}
          onMove={toIndex => moveSource(index, toIndex)}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({header: {marginBottom: SPACING.md}})
