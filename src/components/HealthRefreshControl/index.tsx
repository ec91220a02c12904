import {type ReactElement, useState} from 'react'
import {RefreshControl, type RefreshControlProps} from 'react-native'

import {useRefreshHealthData} from '@queries/core/useRefreshHealthData'
import {useTheme} from '@styles/theme'

/** Pull to refresh for health data. ScrollView passes its own children and style through `props`. */
export function HealthRefreshControl(props: Partial<RefreshControlProps>): ReactElement {
  const {colors} = useTheme()
  const refreshHealthData = useRefreshHealthData()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshData(): Promise<void> {
    setIsRefreshing(true)
    await refreshHealthData()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshData}
      tintColor={colors.textMuted}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  )
}
