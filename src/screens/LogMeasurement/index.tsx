import {type ReactElement, useState} from 'react'

import {Button} from '@components/Button'
import {QueryBoundary} from '@components/QueryBoundary'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {StateView} from '@components/StateView'
import type {WritableType} from '@data/models/metric'
import type {HealthSample} from '@data/models/sample'
import {toWritableType} from '@domain/body/entries'
import {useLocalization} from '@i18n/localization'
import type {ScreenProps} from '@navigation/types'
import {type EntryReference, useInitialSample} from '@queries/body/useInitialSample'

import {FormSkeleton} from './components/FormSkeleton'
import {MeasurementForm} from './components/MeasurementForm'
import {parseEntryReference} from './index.util'

interface FormLoaderProps {
  type: WritableType
  editedEntry?: EntryReference
  onLogNewEntry: () => void
}

function FormLoader({type, editedEntry, onLogNewEntry}: FormLoaderProps): ReactElement {
  const {t} = useLocalization()
  const query = useInitialSample(type, editedEntry)

  // Set once, so that a later refresh cannot reset the form. A new entry can be logged after a failed read.
  const [initialSample, setInitialSample] = useState<HealthSample | null>()
  const isSettled = !query.isFetching && (query.isSuccess || (query.isError && !editedEntry))
  if (initialSample === undefined && isSettled) setInitialSample(query.data ?? null)

  if (editedEntry && initialSample) return <MeasurementForm type={type} editedSample={initialSample} />
  if (!editedEntry && initialSample !== undefined)
    return <MeasurementForm type={type} latestSample={initialSample ?? undefined} />

  return (
    <Screen header={<ScreenHeader title={t(editedEntry ? 'body.log.editTitle' : 'body.log.title')} />}>
      <QueryBoundary query={query} skeleton={<FormSkeleton />}>
        {() =>
          initialSample === undefined ? (
            <FormSkeleton />
          ) : (
            <StateView
              icon="magnify"
              color="body"
              title={t('body.log.notFound')}
              message={t('body.log.notFoundDetail')}>
              <Button icon="plus" label={t(`body.log.action.${type}`)} onPress={onLogNewEntry} />
            </StateView>
          )
        }
      </QueryBoundary>
    </Screen>
  )
}

export function LogMeasurementScreen({route: {params}, navigation}: ScreenProps<'LogMeasurement'>): ReactElement {
  const type = toWritableType(params.type)
  const editedEntry = parseEntryReference(params)
  return (
    <FormLoader
      key={[type, editedEntry?.clientId].join()}
      type={type}
      editedEntry={editedEntry}
      onLogNewEntry={() => navigation.replaceParams({type})}
    />
  )
}
