import {type ReactElement, useEffect, useState} from 'react'
import {QueryClientProvider} from '@tanstack/react-query'

import {ErrorBoundary} from '@components/ErrorBoundary'
import {NoticeHost} from '@components/Notice/NoticeHost'
import {PreferencesProvider} from '@components/PreferencesProvider'
import {useEntitlementRefresh} from '@hooks/useEntitlementRefresh'
import {useSaveFailureNotice} from '@hooks/useSaveFailureNotice'
import {useSnapshotPublishing} from '@hooks/useSnapshotPublishing'
import {useStressAlerts} from '@hooks/useStressAlerts'
import {RootNavigator} from '@navigation/RootNavigator'
import {createQueryClient} from '@queries/core/createQueryClient'
import {useAutomaticRefresh} from '@queries/core/useAutomaticRefresh'
import {RecoveryScreen} from '@screens/Recovery'
import {useAppSelector} from '@store/hooks'

/** Work that runs for as long as the app is open, whichever screen is shown. */
function AppEffects(): null {
  useAutomaticRefresh()
  useEntitlementRefresh()
  useSaveFailureNotice()
  useSnapshotPublishing()
  useStressAlerts()
  return null
}

/** Owns the in-memory health data, so that a restart after an error begins without it. */
function AppSession(): ReactElement {
  const [queryClient] = useState(createQueryClient)
  useEffect(() => () => queryClient.clear(), [queryClient])
  return (
    <QueryClientProvider client={queryClient}>
      <AppEffects />
      <RootNavigator />
      <NoticeHost />
    </QueryClientProvider>
  )
}

export function AppContent(): ReactElement {
  const appearance = useAppSelector(state => state.config.appearance)
  const language = useAppSelector(state => state.config.language)
  const units = useAppSelector(state => state.config.units)
  return (
    <PreferencesProvider appearance={appearance} language={language} units={units}>
      <ErrorBoundary renderFallback={reset => <RecoveryScreen onRestart={reset} />}>
        <AppSession />
      </ErrorBoundary>
    </PreferencesProvider>
  )
}
