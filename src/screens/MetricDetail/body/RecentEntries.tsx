import {type ReactElement, useState} from 'react'
import {useNavigation} from '@react-navigation/native'

import {EntryRow} from '@components/EntryRow'
import {EntryListSkeleton} from '@components/EntryRow/EntryListSkeleton'
import {EntrySheet} from '@components/EntrySheet'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {SectionBoundary} from '@components/SectionBoundary'
import {SectionHeader} from '@components/SectionHeader'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {useLocalization} from '@i18n/localization'
import type {EntryList} from '@queries/body/loadEntries'
import {useEntries} from '@queries/body/useEntries'

import type {MetricView} from '../metricView'

const ENTRY_COUNT = 4

export function RecentEntries({type, view: {today, sourceId}}: {type: WritableType; view: MetricView}): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const query = useEntries(type, ENTRY_COUNT, sourceId)
  const [selectedSample, setSelectedSample] = useState<HealthSample | null>(null)

  function renderList({entries}: EntryList): ReactElement | null {
    if (entries.length === 0) return null
    return (
      <>
        <SectionHeader title={t('body.entries.heading')} />
        <ListCard>
          {entries.map(entry => (
            <EntryRow key={entry.sample.id} type={type} entry={entry} today={today} onPress={setSelectedSample} />
          ))}
          <ListRow
            title={t('body.entries.showAll')}
            onPress={() => navigation.navigate('MeasurementEntries', {type})}
          />
        </ListCard>
      </>
    )
  }

  return (
    <>
      <SectionBoundary
        title={t('body.entries.heading')}
        query={query}
        skeleton={<EntryListSkeleton rowCount={ENTRY_COUNT} />}>
        {renderList}
      </SectionBoundary>
      {selectedSample && <EntrySheet type={type} sample={selectedSample} onClose={() => setSelectedSample(null)} />}
    </>
  )
}
