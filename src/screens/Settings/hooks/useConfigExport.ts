import {useMutation} from '@tanstack/react-query'

import {showNotice} from '@components/Notice/showNotice'
import {serializeConfig} from '@domain/configFile/configFile'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import {useServices} from '@service/services'
import {useAppStore} from '@store/hooks'

export function useConfigExport(): {exportConfig: () => void; isExporting: boolean} {
  const {fileSharing, clock} = useServices()
  const {t} = useLocalization()
  const store = useAppStore()
  const {mutate, isPending} = useMutation({
    mutationFn: () =>
      fileSharing.shareJson(
        `tidemark-settings-${toDayKey(clock.now())}.json`,
        serializeConfig(store.getState().config)
      ),
    onError: () =>
      showNotice({tone: 'error', title: t('settings.export.failed'), detail: t('settings.export.failedDetail')})
  })
  return {exportConfig: () => mutate(), isExporting: isPending}
}
