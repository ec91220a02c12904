import {type ReactElement, useEffect} from 'react'
import {AccessibilityInfo} from 'react-native'

import {Text} from '@components/Text'

interface Props {
  message: string
  isError: boolean
  testID: string
}

/** A field's hint or error. Screen readers announce an error when it appears. */
export function FieldMessage({message, isError, testID}: Props): ReactElement {
  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message)
  }, [isError, message])

  return (
    <Text testID={testID} variant="bodyMedium" color={isError ? 'danger' : 'textMuted'} align="center">
      {message}
    </Text>
  )
}
