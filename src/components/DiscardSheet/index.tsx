import type {ReactElement} from 'react'

import {Confirmation} from '@components/Confirmation'
import {Sheet} from '@components/Sheet'
import type {DiscardGuard} from '@hooks/useDiscardGuard'
import {useLocalization} from '@i18n/localization'

/** The confirmation that `useDiscardGuard` waits for. */
export function DiscardSheet({guard}: {guard: DiscardGuard}): ReactElement {
  const {t} = useLocalization()
  return (
    <Sheet isOpen={guard.isConfirming} title={t('body.log.discardTitle')} onClose={guard.cancelDiscard}>
      <Confirmation
        message={t('body.log.discardMessage')}
        confirmLabel={t('body.log.discard')}
        cancelLabel={t('body.log.keepEditing')}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </Sheet>
  )
}
