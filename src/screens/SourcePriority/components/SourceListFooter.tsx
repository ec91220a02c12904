import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {showNotice} from '@components/Notice/showNotice'
import {StateView} from '@components/StateView'
import {Text} from '@components/Text'
import {METRICS} from '@data/models/metricTable'
import {isCumulativeType, type StoredMetricType} from '@domain/metrics/metricTypes'
import {useSourceSettings} from '@hooks/useSourceSettings'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'
import {SPACING} from '@styles/layout'

interface Props {
  type: StoredMetricType
  areAllOff: boolean
}

/** The rule that applies to the list, and the reset. */
export function SourceListFooter({type, areAllOff}: Props): ReactElement {
  const {t} = useLocalization()
  const platform = useAccessStatus().data?.platform
  const {priorityIds, disabledIds, isCustomized, saveSourceSettings} = useSourceSettings(type)
  const ruleText =
    isCumulativeType(type) && !isCustomized && platform
      ? t('sources.storeTotal', {store: t(`common.healthStore.${platform}`)})
      : t(`sources.rule.${METRICS[type].aggregation}`)

  function resetSources(): void {
    saveSourceSettings({priorityIds: [], disabledIds: []})
    showNotice({
      tone: 'success',
      title: t('sources.resetDone'),
      action: {label: t('common.undo'), onPress: () => saveSourceSettings({priorityIds, disabledIds})}
    })
  }

  return (
    <View style={styles.footer}>
      {areAllOff ? (
        <StateView
          icon="database-off-outline"
          color="warning"
          title={t('sources.allOff')}
          message={t('sources.allOffDetail')}
        />
      ) : (
        <Text variant="bodyMedium" color="textSecondary">
          {ruleText}
        </Text>
      )}
      {isCustomized && (
        <Button
          testID="reset-sources"
          variant="secondary"
          icon="restore"
          label={t('sources.reset')}
          onPress={resetSources}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({footer: {gap: SPACING.xl, paddingTop: SPACING.xs}})
