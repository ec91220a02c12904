import {StyleSheet, type TextStyle, useWindowDimensions, View} from 'react-native'
import {sum} from 'd3-array'
import type {ReactElement} from 'react'

import {ProgressBar} from '@components/ProgressBar'
import {Text} from '@components/Text'
import {getZoneFill, getZoneName, getZoneTextColor} from '@components/zoneAppearance'
import type {ZoneDurations} from '@data/models/scores'
import {roundPreservingSum} from '@domain/statistics/roundPreservingSum'
import {getZoneRanges} from '@domain/trainingLoad/zones'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

const COLUMN_WIDTHS = {name: 56, range: 60, duration: 52, share: 38}

/** In a narrower window, a zone's own bar would be too short to compare, so it is left out. */
const MIN_TRACK_LAYOUT_WIDTH = 350
/** In a narrower window, each zone takes three lines. */
const MIN_ROW_LAYOUT_WIDTH = 295

interface Props {
  zoneDurations: ZoneDurations
  maxHR: number
}

/** The stacked bar, and each zone's bpm range, time and share. Time below zone 1 is listed when there is any. */
export function ZoneBar({zoneDurations, maxHR}: Props): ReactElement {
  const theme = useTheme()
  const {t, format} = useLocalization()
  const {fontScale} = useWindowDimensions()
  const isStacked = useIsNarrow(MIN_ROW_LAYOUT_WIDTH)
  const hasTrack = !useIsNarrow(MIN_TRACK_LAYOUT_WIDTH) || isStacked
  const getColumnStyle = (column: keyof typeof COLUMN_WIDTHS): TextStyle => ({
    minWidth: COLUMN_WIDTHS[column] * fontScale
  })
  const totalS = Math.max(sum(zoneDurations), 1)
  const sharesPct = roundPreservingSum(zoneDurations.map(durationS => (100 * durationS) / totalS))
  const longestS = Math.max(...zoneDurations)
  const rows = getZoneRanges(maxHR)
    .map((range, zone) => ({...range, zone, durationS: zoneDurations[zone], fill: getZoneFill(theme, zone)}))
    .filter(({zone, durationS}) => zone > 0 || durationS >= 1)

  function formatRange({zone, low, high}: (typeof rows)[number]): string {
    if (zone === 0) return t('workoutDetail.zones.under', {bpm: high + 1})
    if (zone === zoneDurations.length - 1) return t('workoutDetail.zones.from', {bpm: low})
    return t('common.numberRange', {from: low, to: high})
  }

  return (
    <View style={styles.container}>
      <View style={styles.bar} aria-hidden>
        {rows.map(
          ({zone, durationS, fill}) =>
            durationS > 0 && <View key={zone} style={[styles.barPart, {flexGrow: durationS, backgroundColor: fill}]} />
        )}
      </View>
      {rows.map(row => (
        <View key={row.zone} accessible style={[styles.row, isStacked && styles.stackedRow]}>
          <Text variant="labelLarge" color={getZoneTextColor(row.zone)} style={getColumnStyle('name')}>
            {getZoneName(t, row.zone)}
          </Text>
          <Text
            variant="bodySmall"
            color="textMuted"
            align={isStacked ? 'right' : 'left'}
            isTabular
            style={getColumnStyle('range')}>
            {formatRange(row)}
          </Text>
          <View style={isStacked ? styles.stackedTrack : styles.track}>
            {hasTrack && (
              <ProgressBar fraction={row.durationS > 0 ? row.durationS / longestS : null} color={row.fill} height={6} />
            )}
          </View>
          <Text
            testID={`zone-duration-${row.zone}`}
            variant="labelLarge"
            align={isStacked ? 'left' : 'right'}
            isTabular
            style={getColumnStyle('duration')}>
            {format.stopwatch(row.durationS)}
          </Text>
          <Text
            testID={`zone-share-${row.zone}`}
            variant="bodySmall"
            color="textMuted"
            align="right"
            isTabular
            style={getColumnStyle('share')}>
            {format.percent(sharesPct[row.zone] / 100)}
          </Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {gap: 10},
  bar: {flexDirection: 'row', gap: SPACING.xxs, height: 14, marginBottom: SPACING.xxs},
  barPart: {flexBasis: 0, minWidth: 3, borderRadius: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm},
  stackedRow: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.xs, paddingVertical: SPACING.xs},
  track: {flex: 1},
  stackedTrack: {width: '100%'}
})
