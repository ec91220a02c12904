import {type ReactElement, useEffect} from 'react'
import {useFonts} from 'expo-font'
import {hide as hideSplashScreen} from 'expo-splash-screen'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context'
import {Provider as ReduxProvider} from 'react-redux'

import {PreferencesProvider} from '@components/PreferencesProvider'
import {useStoreLoader} from '@hooks/useStoreLoader'
import {RecoveryScreen} from '@screens/Recovery'
import {type Services, ServicesContext} from '@service/services'
import {FONT_ASSETS} from '@styles/fonts'

import {AppContent} from './AppContent'

/** Keeps the splash screen up until the fonts and the stored state are loaded. */
export function App({services}: {services: Services}): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS)
  const storeStatus = useStoreLoader(services)
  const isReady = (areFontsLoaded || fontError !== null) && storeStatus.status !== 'loading'

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {storeStatus.status === 'loaded' ? (
          <ServicesContext value={services}>
            <ReduxProvider store={storeStatus.store}>
              <AppContent />
            </ReduxProvider>
          </ServicesContext>
        ) : (
          <PreferencesProvider appearance="system" language="system" units="system">
            <RecoveryScreen onRestart={storeStatus.retry} />
          </PreferencesProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
