import {useCalendars, useLocales} from 'expo-localization'
import type {ReactElement} from 'react'

import {ListCard} from '@components/ListCard'
import {type Language, LANGUAGES} from '@data/models/config'
import {resolveLocaleSettings} from '@i18n/localeSettings'
import {useLocalization} from '@i18n/localization'
import {updateConfig} from '@store/configSlice'
import {useAppDispatch, useAppSelector} from '@store/hooks'

import {OptionRow} from './OptionRow'

/** Never translated, so that a user finds their language from any other. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pt: 'Português (Brasil)',
  ja: '日本語'
}

export function GeneralSection(): ReactElement {
  const {t} = useLocalization()
  const dispatch = useAppDispatch()
  const config = useAppSelector(state => state.config)
  const systemSettings = resolveLocaleSettings({language: 'system', units: 'system'}, useLocales(), useCalendars()[0])
  const systemOption = {value: 'system', title: t('settings.system')} as const

  return (
    <ListCard>
      <OptionRow
        testID="settings-units"
        icon="ruler"
        color="body"
        title={t('settings.units.title')}
        options={[
          {...systemOption, subtitle: t(`settings.units.${systemSettings.units}`)},
          {value: 'metric', title: t('settings.units.metric'), subtitle: 'kg, km, °C'},
          {value: 'imperial', title: t('settings.units.imperial'), subtitle: 'lb, mi, °F'}
        ]}
        value={config.units}
        onChange={units => dispatch(updateConfig({units}))}
      />
      <OptionRow
        testID="settings-language"
        icon="translate"
        color="sleep"
        title={t('settings.language')}
        options={[
          {...systemOption, subtitle: LANGUAGE_NAMES[systemSettings.language]},
          ...LANGUAGES.map(value => ({value, title: LANGUAGE_NAMES[value]}))
        ]}
        value={config.language}
        onChange={language => dispatch(updateConfig({language}))}
      />
      <OptionRow
        testID="settings-appearance"
        icon="theme-light-dark"
        color="warning"
        title={t('settings.appearance.title')}
        options={[
          systemOption,
          {value: 'light', title: t('settings.appearance.light')},
          {value: 'dark', title: t('settings.appearance.dark')}
        ]}
        value={config.appearance}
        onChange={appearance => dispatch(updateConfig({appearance}))}
      />
    </ListCard>
  )
}
