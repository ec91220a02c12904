import {AboutScreen} from '@screens/About'
import {HealthAccessScreen} from '@screens/HealthAccess'
import {HeartRateZonesScreen} from '@screens/HeartRateZones'
import {LicensesScreen} from '@screens/Licenses'
import {PaywallScreen} from '@screens/Paywall'
import {PrivacyScreen} from '@screens/Privacy'
import {SettingsScreen} from '@screens/Settings'

import type {RouteGroup} from './RouteGroup'

export const SETTINGS_ROUTES: RouteGroup = {
  tab: {name: 'Settings', component: SettingsScreen, path: 'settings', icon: 'cog-outline'},
  screens: [
    // A card, not a native modal: iOS cannot present a share sheet while a modal is being dismissed.
    {name: 'Paywall', component: PaywallScreen, path: 'paywall', options: {animation: 'slide_from_bottom'}},
    {name: 'HeartRateZones', component: HeartRateZonesScreen, path: 'settings/zones'},
    {name: 'HealthAccess', component: HealthAccessScreen, path: 'settings/access'},
    {name: 'About', component: AboutScreen, path: 'about'},
    {name: 'Privacy', component: PrivacyScreen, path: 'privacy', phase: 'always'},
    {name: 'Licenses', component: LicensesScreen, path: 'licenses'}
  ]
}
