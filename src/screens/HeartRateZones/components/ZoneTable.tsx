import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {getZoneFill, getZoneName} from '@components/zoneAppearance'
import type {MaxHeartRate} from '@domain/trainingLoad/maxHeartRate'
import {getZoneRanges, ZONE_LOWER_PERCENTS} from '@domain/trainingLoad/zones'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

export function ZoneTable({bpm, origin}: MaxHeartRate): ReactElement {
  const theme = useTheme()
  const {t, format} = useLocalization()
  const ranges = getZoneRanges(bpm)
  return (
    <>
      <Text testID="zones-origin" variant="bodyMedium" color="textSecondary">
        {t(`workoutDetail.zones.origin.${origin}`, {bpm})}
      </Text>
      {ZONE_LOWER_PERCENTS.map((lowerPercent, index) => {
        const zone = index + 1
        const upperPercent = ZONE_LOWER_PERCENTS.at(index + 1) ?? 100
        return (
          <View key={zone} accessible style={styles.row}>
            <View style={[styles.marker, {backgroundColor: getZoneFill(theme, zone)}]} />
            <Text variant="titleSmall" isTabular>
              {getZoneName(t, zone)}
            </Text>
            <Text variant="bodySmall" color="textMuted" isTabular style={styles.percents}>
              {t('common.numberRange', {from: lowerPercent, to: format.percent(upperPercent / 100)})}
            </Text>
            <Text testID={`zone-range-${zone}`} variant="titleSmall" isTabular>
              {t('common.numberRange', {from: ranges[zone].low, to: ranges[zone].high})}
              <Text variant="bodySmall" color="textMuted">{` ${t('common.unit.bpm')}`}</Text>
            </Text>
          </View>
        )
      })}
    </>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  marker: {width: 6, height: 22, borderRadius: RADIUS.full, marginRight: SPACING.xxs},
  percents: {flexGrow: 1}
})
