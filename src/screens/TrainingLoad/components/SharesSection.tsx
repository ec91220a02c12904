import {StyleSheet, useWindowDimensions, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {ProgressBar} from '@components/ProgressBar'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import {getZoneFill, getZoneName} from '@components/zoneAppearance'
import {ACTIVITIES} from '@data/models/activityTable'
import type {Period} from '@domain/ranges/periods'
import {getActivityShares, getZoneShares} from '@domain/trainingLoad/loadShares'
import type {ScoredWorkout} from '@domain/trainingLoad/trainingLoad'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {useTheme} from '@styles/theme'

const PERCENT_WIDTH = 42

interface Share {
  label: string
  color: string
  percent: number
}

function ShareBars({title, shares}: {title: string; shares: Share[]}): ReactElement {
  const {format} = useLocalization()
  const isLargeText = useIsLargeText()
  const {fontScale} = useWindowDimensions()
  return (
    <View style={styles.group}>
      <Text role="heading" variant="overline">
        {title}
      </Text>
      {shares.map(({label, color, percent}) => (
        <View key={label} accessible testID="load-share" style={styles.row}>
          <Text variant="bodyMedium" style={isLargeText ? styles.labelAbove : styles.label}>
            {label}
          </Text>
          <ProgressBar fraction={percent / 100} color={color} style={styles.bar} />
          <Text variant="labelLarge" align="right" isTabular style={{minWidth: PERCENT_WIDTH * fontScale}}>
            {format.percent(percent / 100)}
          </Text>
        </View>
      ))}
    </View>
  )
}

export function SharesSection({period, workouts}: {period: Period; workouts: ScoredWorkout[]}): ReactElement | null {
  const {t, format} = useLocalization()
  const theme = useTheme()
  const activityShares = getActivityShares(workouts).map(({key, percent}) => ({
    label: t(`common.activity.${key}`),
    color: theme.fills[ACTIVITIES[key].color],
    percent
  }))
  const zoneShares = getZoneShares(workouts).map(({key, percent}) =>
    key === 'estimated'
      ? {label: t('scores.load.shares.estimated'), color: theme.colors.textMuted, percent}
      : {label: getZoneName(t, key), color: getZoneFill(theme, key), percent}
  )
  if (activityShares.length === 0) return null

  return (
    <>
      <SectionHeader title={t('scores.load.shares.title')} hint={format.dayRange(period)} />
      <Card style={styles.card}>
        <ShareBars title={t('scores.load.shares.byActivity')} shares={activityShares} />
        <Divider />
        <ShareBars title={t('scores.load.shares.byZone')} shares={zoneShares} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg},
  group: {gap: SPACING.sm},
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm},
  label: {flex: 6},
  labelAbove: {width: '100%'},
  bar: {flex: 5}
})
