import {type ReactElement, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Chip} from '@components/Chip'
import {showNotice} from '@components/Notice/showNotice'
import type {HealthSource} from '@data/models/sample'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useProGate} from '@hooks/useProGate'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import type {SourceChoice} from '../hooks/useSourceChoice'
import type {MetricView} from '../metricView'
import {ContributingSources} from './ContributingSources'
import {SourcePicker} from './SourcePicker'

/** No bundle id or package name contains a space. */
const ALL_SOURCES_ID = 'all sources'
/** On a narrower screen the comparison's icon would push its chip into a second row. */
const MIN_ICON_WIDTH = 360

interface Picker {
  label: string
  options: HealthSource[]
  value: string
  onChange: (id: string) => void
}

export function SourceControls({view, choice}: {view: MetricView; choice: SourceChoice}): ReactElement | null {
  const {t} = useLocalization()
  const {isPro, requirePro} = useProGate()
  const compareIcon = useIsNarrow(MIN_ICON_WIDTH) ? undefined : 'compare-horizontal'
  const [openPickerLabel, setOpenPickerLabel] = useState<string | null>(null)
  const {sources = [], sourceId, comparedSources, setSelectedIds} = choice
  if (sources.length === 0) return null

  function listPickers(): Picker[] {
    if (!comparedSources) {
      const options = [{id: ALL_SOURCES_ID, name: t('metrics.source.all')}, ...sources]
      const onChange = (id: string): void => setSelectedIds(id === ALL_SOURCES_ID ? [] : [id])
      return [{label: t('metrics.source.label'), options, value: sourceId ?? ALL_SOURCES_ID, onChange}]
    }
    // Picking the other side's source swaps the two, so that they stay distinct.
    const [{id: firstId}, {id: secondId}] = comparedSources
    const changeFirst = (id: string): void => setSelectedIds([id, id === secondId ? firstId : secondId])
    const changeSecond = (id: string): void => setSelectedIds([id === firstId ? secondId : firstId, id])
    return [
      {label: t('metrics.comparison.first'), options: sources, value: firstId, onChange: changeFirst},
      {label: t('metrics.comparison.second'), options: sources, value: secondId, onChange: changeSecond}
    ]
  }

  function toggleComparison(): void {
    if (comparedSources) return setSelectedIds([])
    const firstId = sourceId ?? sources[0].id
    const second = sources.find(({id}) => id !== firstId)
    if (second) return requirePro(() => setSelectedIds([firstId, second.id]))
    showNotice({
      tone: 'info',
      title: t('metrics.comparison.unavailableTitle'),
      detail: t('metrics.comparison.unavailable', {name: sources[0].name})
    })
  }

  const showsMergedSources = sources.length > 1 && !sourceId && !comparedSources
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        {listPickers()
          .filter(({label}) => openPickerLabel === null || label === openPickerLabel)
          .map(picker => (
            <SourcePicker
              key={picker.label}
              {...picker}
              isOpen={picker.label === openPickerLabel}
              onOpenChange={isOpen => setOpenPickerLabel(isOpen ? picker.label : null)}
            />
          ))}
        {openPickerLabel === null && (
          <Chip
            testID="compare-source"
            icon={comparedSources ? 'close' : compareIcon}
            label={t(comparedSources ? 'metrics.comparison.stop' : 'metrics.comparison.start')}
            isSelected={Boolean(comparedSources)}
            hasProMark={!isPro}
            onPress={toggleComparison}
          />
        )}
      </View>
      {showsMergedSources && openPickerLabel === null && <ContributingSources view={view} sources={sources} />}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {marginVertical: -SPACING.xs, gap: SPACING.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm}
})
