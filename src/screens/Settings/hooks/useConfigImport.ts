import {useEffect, useEffectEvent} from 'react'
import {useMutation} from '@tanstack/react-query'

import {showNotice} from '@components/Notice/showNotice'
import type {DashboardConfig} from '@data/models/config'
import {type ConfigFileResult, MAX_CONFIG_FILE_KB, parseConfigFile} from '@domain/configFile/configFile'
import type {ConfigFileError} from '@domain/configFile/configFileError'
import {useRequestBackgroundAccess} from '@hooks/useRequestBackgroundAccess'
import {useLocalization} from '@i18n/localization'
import type {PickedFile} from '@service/fileSharing/FileSharing'
import {useServices} from '@service/services'
import {replaceConfig} from '@store/configSlice'
import {useAppStore} from '@store/hooks'

type ImportResult = {previousConfig: DashboardConfig; areAlertsRefused: boolean} | {error: ConfigFileError}

async function readConfigFile(file: PickedFile): Promise<ConfigFileResult> {
  try {
    if (file.sizeBytes > MAX_CONFIG_FILE_KB * 1024) return {error: {cause: 'tooLarge'}}
    return parseConfigFile(await file.readText())
  } catch {
    return {error: {cause: 'unreadable'}}
  } finally {
    file.dispose()
  }
}

/** Picks a file and replaces the whole configuration in one action, or changes nothing. */
export function useConfigImport(): {importConfig: () => void; isImporting: boolean} {
  const {fileSharing, notifications} = useServices()
  const {t} = useLocalization()
  const store = useAppStore()
  const requestBackgroundAccess = useRequestBackgroundAccess()

  async function applyConfig(config: DashboardConfig): Promise<ImportResult> {
    const stressAlerts = config.stressAlerts && (await notifications.requestPermission().catch(() => false))
    const previousConfig = store.getState().config
    if (stressAlerts && !previousConfig.stressAlerts) await requestBackgroundAccess()
    store.dispatch(replaceConfig({...config, stressAlerts}))
    return {previousConfig, areAlertsRefused: stressAlerts !== config.stressAlerts}
  }

  const {mutate, isPending, data} = useMutation({
    async mutationFn(): Promise<ImportResult | null> {
      const file = await fileSharing.pickFile()
      if (!file) return null
      const result = await readConfigFile(file)
      return 'error' in result ? result : applyConfig(result.config)
    },
    onError: () =>
      showNotice({tone: 'error', title: t('settings.import.failed'), detail: t('settings.import.failedDetail')})
  })

  const showResult = useEffectEvent((result: ImportResult) => {
    if ('error' in result) {
      const {cause, subject = ''} = result.error
      const detail = t(`settings.import.cause.${cause}`, {subject, limit: MAX_CONFIG_FILE_KB})
      return showNotice({tone: 'error', title: t('settings.import.notRecognised'), detail})
    }
    showNotice({
      tone: 'success',
      title: t('settings.import.imported'),
      detail: result.areAlertsRefused ? t('settings.import.alertsRefused') : undefined,
      action: {label: t('common.undo'), onPress: () => store.dispatch(replaceConfig(result.previousConfig))}
    })
  })

  // An effect, so that the notice uses the language of the imported configuration.
  useEffect(() => {
    if (data) showResult(data)
  }, [data])

  return {importConfig: () => mutate(), isImporting: isPending}
}
