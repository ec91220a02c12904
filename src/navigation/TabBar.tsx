import {View} from 'react-native'
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

import {TAB_ROUTES} from './routes'

/** Grows with the text size, which the default bar's fixed height does not. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()

  function openTab(index: number): void {
    const {key, name} = state.routes[index]
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true})
    if (!event.defaultPrevented) navigation.navigate(name)
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TAB_ROUTES.map(({name, icon}, index) => {
        const isSelected = index === state.index
        const color = isSelected ? 'accent' : 'textMuted'
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={isSelected}
            onPress={() => openTab(index)}
            style={styles.tab}>
            <Icon name={icon} size={24} color={color} />
            <Text variant="labelSmall" weight="semiBold" color={color} maxFontSizeMultiplier={1.25}>
              {t(`common.tab.${name}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border
  },
  tab: {flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingVertical: SPACING.sm}
}))
