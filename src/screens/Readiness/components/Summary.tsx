import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement, ReactNode} from 'react'

import {Badge} from '@components/Badge'
import {Button} from '@components/Button'
import {Gauge} from '@components/Gauge'
import {
  describeUnscoredReadiness,
  getReadinessColor,
  getReadinessFraction,
  getReadinessLabel
} from '@components/readinessAppearance'
import {Text} from '@components/Text'
import type {ScoredReadiness, UnscoredReadiness} from '@domain/readiness/readiness'
import {getReadinessReason} from '@domain/readiness/readinessReason'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {MISSING_VALUE} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {useToday} from '@queries/core/useToday'
import {useMetricSources} from '@queries/sources/useMetricSources'
import {SPACING} from '@styles/layout'

export const GAUGE_SIZE = 172

export function SummaryLayout({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.summary}>{children}</View>
}

export function ScoreSummary({readiness}: {readiness: ScoredReadiness}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  const {score, points, isProvisional} = readiness
  return (
    <SummaryLayout>
      <Gauge size={GAUGE_SIZE} fraction={getReadinessFraction(readiness)} color={getReadinessColor(score)}>
        <Text testID="readiness-score" variant="display">
          {format.number(score)}
        </Text>
      </Gauge>
      <Text role="heading" variant="headlineSmall" align="center">
        {getReadinessLabel(score, localization)}
      </Text>
      <Text variant="bodyMedium" color="textSecondary" align="center">
        {t(`scores.readiness.reason.${getReadinessReason(points)}`)}
      </Text>
      {isProvisional && <Badge icon="clock-outline" label={t('scores.readiness.provisional')} />}
    </SummaryLayout>
  )
}

/** Leads to whatever can hide HRV from the app: a source that is turned off, or else the store's access settings. */
function HrvAccessButton(): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const openAccessSettings = useOpenAccessSettings()
  const hasDisabledSource = useMetricSources('hrv').data?.some(source => !source.isEnabled)
  return (
    <Button
      variant="secondary"
      label={t(hasDisabledSource ? 'scores.readiness.chooseSources' : 'common.openSettings')}
      onPress={hasDisabledSource ? () => navigation.navigate('SourcePriority', {type: 'hrv'}) : openAccessSettings}
      style={styles.button}
    />
  )
}

export function MissingScoreSummary({readiness}: {readiness: UnscoredReadiness}): ReactElement {
  const {title, message} = describeUnscoredReadiness(readiness, useToday(), useLocalization())
  return (
    <SummaryLayout>
      <Gauge size={GAUGE_SIZE} fraction={getReadinessFraction(readiness)}>
        <Text variant="display" color="textMuted" aria-hidden>
          {MISSING_VALUE}
        </Text>
      </Gauge>
      <Text testID="readiness-score" role="heading" variant="headlineSmall" align="center">
        {title}
      </Text>
      <Text variant="bodyMedium" color="textSecondary" align="center">
        {message}
      </Text>
      {readiness.status === 'noHrvData' && <HrvAccessButton />}
    </SummaryLayout>
  )
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs},
  button: {marginTop: SPACING.sm, alignSelf: 'stretch'}
})
