import {type ReactElement, useState} from 'react'
import {useNavigation} from '@react-navigation/native'

import {Button} from '@components/Button'
import {Confirmation} from '@components/Confirmation'
import {showNotice} from '@components/Notice/showNotice'
import {Sheet} from '@components/Sheet'
import {Text} from '@components/Text'
import {WriteError} from '@components/WriteError'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useLocalization} from '@i18n/localization'
import {useDeleteSample} from '@queries/body/useSampleMutations'
import {getHealthErrorCode} from '@service/healthStore/HealthStoreError'

import {EntrySummary} from './EntrySummary'

interface Props {
  type: WritableType
  sample: HealthSample
  onClose: () => void
}

/** Open while mounted. Offers edit and delete for a sample that this app wrote, and names the owner of any other. */
export function EntrySheet({type, sample, onClose}: Props): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  const store = useHealthStoreName()
  const deletion = useDeleteSample(type)
  const [isConfirming, setIsConfirming] = useState(false)

  function editEntry(): void {
    onClose()
    navigation.navigate('LogMeasurement', {type, clientId: sample.clientId, time: sample.end})
  }

  function deleteEntry(): void {
    deletion.mutate(sample.id, {
      onSuccess: () => {
        onClose()
        showNotice({tone: 'success', title: t('body.entries.deleted')})
      }
    })
  }

  function renderActions(): ReactElement {
    if (sample.clientId === undefined) {
      return <Text color="textSecondary">{t('body.entries.otherOwner', {source: sample.sourceName, store})}</Text>
    }
    if (isConfirming) {
      return (
        <Confirmation
          message={t('body.entries.deleteMessage', {store})}
          confirmLabel={t('body.entries.delete')}
          cancelLabel={t('common.cancel')}
          isBusy={deletion.isPending}
          onConfirm={deleteEntry}
          onCancel={onClose}>
          {deletion.error && (
            <WriteError title={t('body.entries.deleteFailed')} code={getHealthErrorCode(deletion.error)} />
          )}
        </Confirmation>
      )
    }
    return (
      <>
        <Button
          testID="edit-entry"
          variant="secondary"
          icon="pencil-outline"
          label={t('body.entries.edit')}
          onPress={editEntry}
        />
        <Button
          testID="delete-entry"
          variant="destructive"
          icon="trash-can-outline"
          label={t('body.entries.deleteEntry')}
          onPress={() => setIsConfirming(true)}
        />
      </>
    )
  }

  return (
    <Sheet isOpen title={t(isConfirming ? 'body.entries.deleteTitle' : `common.metric.${type}`)} onClose={onClose}>
      <EntrySummary type={type} sample={sample} />
      {renderActions()}
    </Sheet>
  )
}
