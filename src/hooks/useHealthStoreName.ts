import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'

/** `Apple Health` or `Health Connect`, or a generic name until the access status has loaded. */
export function useHealthStoreName(): string {
  const {t} = useLocalization()
  const platform = useAccessStatus().data?.platform
  return platform ? t(`common.healthStore.${platform}`) : t('body.genericStoreName')
}
