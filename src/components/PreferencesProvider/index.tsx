import {type ReactElement, type ReactNode, useMemo} from 'react'
import {useColorScheme} from 'react-native'
import {useCalendars, useLocales} from 'expo-localization'
import {StatusBar} from 'expo-status-bar'

import type {DashboardConfig} from '@data/models/config'
import {resolveLocaleSettings} from '@i18n/localeSettings'
import {createLocalization, LocalizationContext} from '@i18n/localization'
import {DARK_THEME, LIGHT_THEME, ThemeContext} from '@styles/theme'

interface Props extends Pick<DashboardConfig, 'appearance' | 'language' | 'units'> {
  children: ReactNode
}

/** Provides the theme and the localization, taking each `system` choice from the phone. */
export function PreferencesProvider({appearance, language, units, children}: Props): ReactElement {
  const systemScheme = useColorScheme()
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark'
  const deviceLocales = useLocales()
  const [calendar] = useCalendars()
  const localization = useMemo(
    () => createLocalization(resolveLocaleSettings({language, units}, deviceLocales, calendar)),
    [language, units, deviceLocales, calendar]
  )

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <LocalizationContext value={localization}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </LocalizationContext>
    </ThemeContext>
  )
}
