import {View} from 'react-native'
import {sum} from 'd3-array'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {getZoneFill, getZoneName, getZoneTextColor} from '@components/zoneAppearance'
import type {ZoneDurations} from '@data/models/scores'
import {roundPreservingSum} from '@domain/statistics/roundPreservingSum'
import {getZoneRanges} from '@domain/trainingLoad/zones'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {useStyles} from './ZoneBar.styled'

interface Props {
  zoneDurations: ZoneDurations
  maxHR: number
}

/** The stacked bar, and each zone's bpm range, time and share. Time below zone 1 is listed when there is any. */
export function ZoneBar({zoneDurations, maxHR}: Props): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const {t, format} = useLocalization()
  const isLargeText = useIsLargeText()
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
        <View key={row.zone} accessible style={[styles.row, isLargeText && styles.wrappingRow]}>
          <Text variant="labelLarge" color={getZoneTextColor(row.zone)} style={styles.name}>
            {getZoneName(t, row.zone)}
          </Text>
          <Text variant="bodySmall" color="textMuted" isTabular style={styles.range}>
            {formatRange(row)}
          </Text>
          <View style={[styles.track, isLargeText && styles.wideTrack]}>
            {row.durationS > 0 && (
              <View style={[styles.fill, {width: `${(100 * row.durationS) / longestS}%`, backgroundColor: row.fill}]} />
            )}
          </View>
          <Text
            testID={`zone-duration-${row.zone}`}
            variant="labelLarge"
            align="right"
            isTabular
            style={styles.duration}>
            {format.stopwatch(row.durationS)}
          </Text>
          <Text
            testID={`zone-share-${row.zone}`}
            variant="bodySmall"
            color="textMuted"
            align="right"
            isTabular
            style={styles.share}>
            {format.percent(sharesPct[row.zone] / 100)}
          </Text>
        </View>
      ))}
    </View>
  )
}
