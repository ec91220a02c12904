import {type ReactElement, useCallback} from 'react'
import {View} from 'react-native'
import {FlashList, type FlashListProps} from '@shopify/flash-list'

import {Divider} from '@components/Divider'
import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {useScreenContentStyle} from '@components/Screen'
import {SectionHeader} from '@components/SectionHeader'
import type {MonthListItem} from '@domain/time/monthList'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

interface Props<Value> extends Omit<FlashListProps<MonthListItem<Value>>, 'renderItem'> {
  getKey: (value: Value) => string
  /** A change of its identity renders every visible row. */
  renderRow: (value: Value) => ReactElement
  /** Replaces the month header, when all rows are of one day. */
  title?: string
}

/** A screen's virtualized list with pull to refresh: one card of rows for each month, under the month's name. */
export function MonthList<Value>({getKey, renderRow, title, ...listProps}: Props<Value>): ReactElement {
  const styles = useStyles()
  const contentStyle = useScreenContentStyle()
  const {format} = useLocalization()

  const renderItem = useCallback(
    ({item}: {item: MonthListItem<Value>}) =>
      item.kind === 'month' ? (
        <View style={styles.month}>
          <SectionHeader variant="overline" title={title ?? format.date(item.firstDay, 'monthYear')} />
        </View>
      ) : (
        <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
          {renderRow(item.value)}
          {!item.isLast && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
        </View>
      ),
    [styles, title, format, renderRow]
  )

  return (
    <FlashList
      renderItem={renderItem}
      keyExtractor={item => (item.kind === 'month' ? item.firstDay : getKey(item.value))}
      getItemType={item => item.kind}
      contentContainerStyle={contentStyle}
      refreshControl={<HealthRefreshControl />}
      // The default follows a visible row, which would scroll a new first row or the list's header out of view.
      maintainVisibleContentPosition={{disabled: true}}
      {...listProps}
    />
  )
}

const useStyles = createStyles(({colors}) => ({
  month: {paddingVertical: SPACING.sm},
  // FlashList ignores a height change of one pixel, so neither the divider nor a late caption may cause one.
  row: {minHeight: 64, justifyContent: 'center', backgroundColor: colors.surface, paddingHorizontal: SPACING.lg},
  divider: {position: 'absolute', bottom: 0, left: SPACING.lg, right: SPACING.lg},
  firstRow: {borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg},
  lastRow: {borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg}
}))
