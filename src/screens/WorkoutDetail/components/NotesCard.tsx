import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

export function NotesCard({notes}: {notes: string}): ReactElement {
  const {t} = useLocalization()
  return (
    <Card style={{gap: SPACING.xs}}>
      <Text variant="overline">{t('workoutDetail.notes')}</Text>
      <Text selectable>{notes}</Text>
    </Card>
  )
}
