import {StyleSheet, View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {IconButton} from '@components/IconButton'
import {Text} from '@components/Text'
import {useGoBack} from '@hooks/useGoBack'
import {useLocalization} from '@i18n/localization'
import {SCREEN_MARGIN, SPACING, TOUCH_TARGET} from '@styles/layout'

interface Props {
  /** Absent over a map. */
  title?: string
  isOverMap?: boolean
  /** One IconButton. */
  action?: ReactNode
}

/** The bar of a stack screen: back button, centered title and an optional action. */
export function ScreenHeader({title, isOverMap, action}: Props): ReactElement {
  const {t} = useLocalization()
  const goBack = useGoBack()
  return (
    <View style={styles.header}>
      <IconButton
        testID="header-back"
        icon="chevron-left"
        background={isOverMap ? 'background' : 'surface'}
        label={t('common.back')}
        onPress={goBack}
      />
      {title && (
        <Text role="heading" variant="titleMedium" align="center" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm
  },
  title: {flex: 1},
  action: {minWidth: TOUCH_TARGET}
})
