import {type ReactElement, useState} from 'react'
import {StyleSheet} from 'react-native'

import {Button} from '@components/Button'
import {EntryRow} from '@components/EntryRow'
import {EntryListSkeleton} from '@components/EntryRow/EntryListSkeleton'
import {EntrySheet} from '@components/EntrySheet'
import {HealthErrorView} from '@components/HealthErrorView'
import {IconButton} from '@components/IconButton'
import {MonthList} from '@components/MonthList'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StateView} from '@components/StateView'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {toWritableType} from '@domain/body/entries'
import {createMonthListItems} from '@domain/time/monthList'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useToday} from '@queries/core/useToday'
import {SPACING} from '@styles/layout'

import {ListFooter} from './components/ListFooter'
import {usePagedEntries} from './hooks/usePagedEntries'

function EntryList({type, onLog}: {type: WritableType; onLog: () => void}): ReactElement {
  const {t} = useLocalization()
  const today = useToday()
  const {list, error, loadNextPage, retryLoad} = usePagedEntries(type)
  const [selectedSample, setSelectedSample] = useState<HealthSample | null>(null)

  function renderEmptyState(): ReactElement {
    if (error) return <HealthErrorView error={error} onRetry={retryLoad} />
    if (!list) return <EntryListSkeleton rowCount={8} />
    return (
      <StateView
        icon="format-list-bulleted"
        color="body"
        title={t('body.entries.empty')}
        message={t('body.entries.emptyDetail')}>
        <Button icon="plus" label={t(`body.log.action.${type}`)} onPress={onLog} />
      </StateView>
    )
  }

  return (
    <>
      <MonthList
        testID="entry-list"
        data={createMonthListItems(list?.entries ?? [], ({sample}) => sample.end)}
        getKey={({sample}) => sample.id}
        renderRow={entry => <EntryRow type={type} entry={entry} today={today} onPress={setSelectedSample} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={list?.entries.length ? <ListFooter list={list} error={error} onRetry={retryLoad} /> : null}
        ListFooterComponentStyle={styles.footer}
      />
      {selectedSample && <EntrySheet type={type} sample={selectedSample} onClose={() => setSelectedSample(null)} />}
    </>
  )
}

export function MeasurementEntriesScreen({route, navigation}: ScreenProps<'MeasurementEntries'>): ReactElement {
  const {t} = useLocalization()
  const type = toWritableType(route.params.type)
  const openForm = (): void => navigation.navigate('LogMeasurement', {type})

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(`body.entries.title.${type}`)}
          action={<IconButton icon="plus" label={t(`body.log.action.${type}`)} onPress={openForm} />}
        />
      }>
      <EntryList key={type} type={type} onLog={openForm} />
    </Screen>
  )
}

const styles = StyleSheet.create({footer: {paddingTop: SPACING.lg}})
