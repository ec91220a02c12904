import {ActivityIndicator} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Disclaimer} from '@components/Disclaimer'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {Screen} from '@components/Screen'
import {SectionHeader} from '@components/SectionHeader'
import {TabHeader} from '@components/TabHeader'
import {Text} from '@components/Text'
import {useRestorePurchases} from '@hooks/useRestorePurchases'
import {useLocalization} from '@i18n/localization'
import {useTheme} from '@styles/theme'

import {ConfigurationSection} from './components/ConfigurationSection'
import {GeneralSection} from './components/GeneralSection'
import {HealthSection} from './components/HealthSection'
import {ProCard} from './components/ProCard'

export function SettingsScreen(): ReactElement {
  const {t} = useLocalization()
  const {colors} = useTheme()
  const navigation = useNavigation()
  const {restorePurchases, isRestoring} = useRestorePurchases()

  return (
    <Screen testID="settings-screen" header={<TabHeader title={t('common.tab.Settings')} />}>
      <ProCard />
      <SectionHeader variant="overline" title={t('settings.section.general')} />
      <GeneralSection />
      <SectionHeader variant="overline" title={t('settings.section.health')} />
      <HealthSection />

      <SectionHeader variant="overline" title={t('settings.section.layout')} />
      <ListCard>
        <ListRow
          testID="settings-customize"
          icon="view-dashboard-edit-outline"
          title={t('settings.customize')}
          onPress={() => navigation.navigate('CustomizeDashboard')}
        />
        <ListRow
          testID="settings-widgets"
          icon="widgets-outline"
          color="sleep"
          title={t('widgets.gallery.title')}
          onPress={() => navigation.navigate('WidgetGallery')}
        />
      </ListCard>

      <SectionHeader variant="overline" title={t('settings.section.configuration')} />
      <ConfigurationSection />
      <Text variant="bodySmall" color="textMuted">
        {t('settings.export.caption')}
      </Text>

      <SectionHeader variant="overline" title={t('common.appName')} />
      <ListCard>
        <ListRow
          testID="settings-restore"
          icon="restore"
          title={t('settings.restore.action')}
          trailing={isRestoring && <ActivityIndicator color={colors.textMuted} />}
          disabled={isRestoring}
          onPress={restorePurchases}
        />
        <ListRow
          testID="settings-about"
          icon="information-outline"
          color="sleep"
          title={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
      <Disclaimer />
    </Screen>
  )
}
