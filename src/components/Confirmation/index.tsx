import type {ReactElement, ReactNode} from 'react'

import {Button} from '@components/Button'
import {Text} from '@components/Text'

interface Props {
  message: string
  confirmLabel: string
  cancelLabel: string
  isBusy?: boolean
  onConfirm: () => void
  onCancel: () => void
  /** Shown between the message and the buttons, such as the error of a failed attempt. */
  children?: ReactNode
}

/** The content of a Sheet that asks before a destructive action. */
export function Confirmation(props: Props): ReactElement {
  return (
    <>
      <Text color="textSecondary">{props.message}</Text>
      {props.children}
      <Button variant="destructive" label={props.confirmLabel} isBusy={props.isBusy} onPress={props.onConfirm} />
      <Button variant="plain" label={props.cancelLabel} isDisabled={props.isBusy} onPress={props.onCancel} />
    </>
  )
}
