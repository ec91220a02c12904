import {PaywallScreen} from '@screens/Paywall'
import {SettingsScreen} from '@screens/Settings'

import type {RouteGroup} from './RouteGroup'

export const SETTINGS_ROUTES: RouteGroup = {
  tab: {name: 'Settings', component: SettingsScreen, path: 'settings', icon: 'cog-outline'},
  screens: [
    // A card, not a native modal: iOS cannot present a share sheet while a modal is being dismissed.
    {name: 'Paywall', component: PaywallScreen, path: 'paywall', options: {animation: 'slide_from_bottom'}}
  ]
}
