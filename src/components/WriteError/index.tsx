import {type ReactElement, useEffect} from 'react'
import {AccessibilityInfo, View} from 'react-native'

import {Icon} from '@components/Icon'
import {InlineAction} from '@components/InlineAction'
import {MessageText} from '@components/MessageText'
import {useHealthStoreName} from '@hooks/useHealthStoreName'
import {useOpenAccessSettings} from '@hooks/useOpenAccessSettings'
import {useLocalization} from '@i18n/localization'
import type {HealthStoreErrorCode} from '@service/healthStore/HealthStoreError'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

/** The cause of a refused write to the health store. A denial offers Open Settings. */
export function WriteError({title, code}: {title: string; code: HealthStoreErrorCode}): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const openAccessSettings = useOpenAccessSettings()
  const cause = t(`body.writeError.${code}`, {store: useHealthStoreName()})

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title])

  return (
    <View testID="write-error" style={styles.banner}>
      <Icon name={code === 'notGranted' ? 'lock-outline' : 'alert-circle-outline'} color="danger" />
      <MessageText title={title} message={cause}>
        {code === 'notGranted' && <InlineAction label={t('common.openSettings')} onPress={openAccessSettings} />}
      </MessageText>
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  banner: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface
  }
}))
