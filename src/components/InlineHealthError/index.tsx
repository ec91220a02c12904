import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {InlineAction} from '@components/InlineAction'
import {Text} from '@components/Text'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import type {Translate} from '@i18n/createTranslator'
import {useLocalization} from '@i18n/localization'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'
import {SPACING} from '@styles/layout'

interface Props {
  error: unknown
  onRetry: () => void
  /** Set on the message. */
  testID?: string
}

export function getErrorTitle(error: unknown, t: Translate): string {
  return t(getHealthErrorCode(error) === 'notGranted' ? 'common.state.notGranted' : 'common.state.failed')
}

/** A failed read as one line inside a card. Keep it out of a pressable card, where a screen reader cannot reach it. */
export function InlineHealthError({error, onRetry, testID}: Props): ReactElement {
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const isDenied = getHealthErrorCode(error) === 'notGranted'
  return (
    <View style={styles.row}>
      <Text testID={testID} color="textSecondary" style={styles.message}>
        {getErrorTitle(error, t)}
      </Text>
      <InlineAction
        label={t(isDenied ? 'common.openSettings' : 'common.retry')}
        onPress={isDenied ? openAccessSettings : onRetry}
      />
    </View>
  )
}

/** The `renderError` of a QueryBoundary inside a card. */
export function renderInlineError(error: unknown, onRetry: () => void): ReactElement {
  return <InlineHealthError error={error} onRetry={onRetry} />
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md
  },
  message: {flexShrink: 1}
})
