import {type ReactElement, useEffect} from 'react'
import {AccessibilityInfo} from 'react-native'

import {Text} from '@components/Text'

/** A field's hint or error. Screen readers announce an error when it appears. */
export function FieldMessage({message, isError}: {message: string; isError: boolean}): ReactElement {
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message)
  }, [isError, message])

  return (
    <Text
      testID={isError ? 'measurement-error' : 'measurement-hint'}
      variant="bodyMedium"
      color={isError ? 'danger' : 'textMuted'}
      align="center">
      {message}
    </Text>
  )
}
