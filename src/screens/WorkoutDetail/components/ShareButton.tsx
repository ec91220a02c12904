import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {IconButton} from '@components/IconButton'
import {ProMark} from '@components/ProMark'
import {useLocalization} from '@i18n/localization'
import {SPACING, TOUCH_TARGET} from '@styles/layout'

interface Props {
  isOverMap: boolean
  hasProMark: boolean
  onPress: () => void
}

export function ShareButton({isOverMap, hasProMark, onPress}: Props): ReactElement {
  const {t} = useLocalization()
  const feature = t('workoutDetail.shareCard')
  return (
    <View>
      <IconButton
        testID="share-workout"
        icon="export-variant"
        label={hasProMark ? t('common.proFeature', {feature}) : feature}
        background={isOverMap ? 'background' : 'surface'}
        onPress={onPress}
      />
      {hasProMark && (
        <View aria-hidden style={styles.mark}>
          <ProMark />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  // Anchored at its bottom, so that larger text grows away from the icon.
  mark: {position: 'absolute', bottom: TOUCH_TARGET - SPACING.md, right: -SPACING.sm, pointerEvents: 'none'}
})
