import {useServices} from '@service/services'
import {selectIsPro} from '@store/entitlementSlice'
import {useAppSelector} from '@store/hooks'

export function useIsPro(): boolean {
  const {clock} = useServices()
  return useAppSelector(state => selectIsPro(state, clock.now()))
}
