import {type ReactElement, useState} from 'react'
import {View} from 'react-native'
import {FlashList} from '@shopify/flash-list'

import {Button} from '@components/Button'
import {Divider} from '@components/Divider'
import {EntryRow} from '@components/EntryRow'
import {EntryListSkeleton} from '@components/EntryRow/EntryListSkeleton'
import {EntrySheet} from '@components/EntrySheet'
import {HealthErrorView} from '@components/HealthErrorView'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {IconButton} from '@components/IconButton'
import {Screen, useScreenContentStyle} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {StateView} from '@components/StateView'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {toWritableType} from '@domain/body/entries'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {useToday} from '@queries/core/useToday'

import {ListFooter} from './components/ListFooter'
import {usePagedEntries} from './hooks/usePagedEntries'
import {useStyles} from './index.styled'
import {createListItems, type ListItem} from './index.util'

function EntryList({type, onLog}: {type: WritableType; onLog: () => void}): ReactElement {
  const styles = useStyles()
  const contentStyle = useScreenContentStyle()
  const {t, format} = useLocalization()
  const today = useToday()
  const {list, error, loadNextPage, retryLoad} = usePagedEntries(type)
  const [selectedSample, setSelectedSample] = useState<HealthSample | null>(null)

  function renderItem({item}: {item: ListItem}): ReactElement {
    if (item.kind === 'month') {
      return (
        <View style={styles.month}>
          <SectionHeader variant="overline" title={format.date(item.firstDay, 'monthYear')} />
        </View>
      )
    }
    return (
      <View style={[styles.entry, item.isFirst && styles.firstEntry, item.isLast && styles.lastEntry]}>
        <EntryRow type={type} entry={item.entry} today={today} onPress={setSelectedSample} />
        {!item.isLast && <Divider />}
      </View>
    )
  }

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
      <FlashList
        testID="entry-list"
        data={createListItems(list?.entries ?? [])}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        contentContainerStyle={contentStyle}
        refreshControl={<HealthRefreshControl />}
        // A new entry appears at the top, where the default would keep it above the viewport.
        maintainVisibleContentPosition={{disabled: true}}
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
