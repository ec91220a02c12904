import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {useProGate} from '@hooks/useProGate'
import {useLocalization} from '@i18n/localization'

import {useConfigExport} from '../hooks/useConfigExport'
import {useConfigImport} from '../hooks/useConfigImport'

export function ConfigurationSection(): ReactElement {
  const {t} = useLocalization()
  const {isPro, requirePro} = useProGate()
  const {exportConfig, isExporting} = useConfigExport()
  const {importConfig, isImporting} = useConfigImport()
  return (
    <ListCard>
      <ListRow
        testID="settings-export"
        icon="tray-arrow-up"
        color="body"
        title={t('settings.export.title')}
        hasProMark={!isPro}
        disabled={isExporting}
        onPress={() => requirePro(exportConfig)}
      />
      <ListRow
        testID="settings-import"
        icon="tray-arrow-down"
        color="body"
        title={t('settings.import.title')}
        disabled={isImporting}
        onPress={importConfig}
      />
    </ListCard>
  )
}
