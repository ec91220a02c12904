import {StyleSheet} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

import type {CardText} from '../cardText'

interface Props {
  text: CardText
  variant: 'display' | 'headlineSmall'
  /** The value is from before a refresh that failed. */
  isStale: boolean
  testID: string
}

export function CardValue({text: {value, caption}, variant, isStale, testID}: Props): ReactElement {
  const {t} = useLocalization()
  const captionText = isStale ? [caption, t('dashboard.card.refreshFailed')].filter(Boolean).join(' · ') : caption
  return (
    <>
      {typeof value === 'string' ? (
        <Text testID={testID} color="textSecondary" style={styles.message}>
          {value}
        </Text>
      ) : (
        <ValueText testID={testID} quantity={value} variant={variant} />
      )}
      {captionText && (
        <Text variant="bodySmall" color={isStale ? 'warning' : 'textMuted'}>
          {captionText}
        </Text>
      )}
    </>
  )
}

const styles = StyleSheet.create({message: {paddingVertical: SPACING.xs}})
