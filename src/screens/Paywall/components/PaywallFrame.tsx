import {View} from 'react-native'
import type {ReactElement, ReactNode} from 'react'

import {Glow} from '@components/Glow'
import {IconButton} from '@components/IconButton'
import {Screen} from '@components/Screen'
import {useGoBack} from '@hooks/useGoBack'
import {useLocalization} from '@i18n/localization'

import {useStyles} from '../index.styled'

export function PaywallFrame({footer, children}: {footer: ReactNode; children: ReactNode}): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const goBack = useGoBack()
  return (
    <Screen
      testID="paywall"
      backdrop={<Glow color="accent" center={{x: 0.8, y: 0}} radius={0.5} />}
      header={
        <View style={styles.header}>
          <IconButton testID="paywall-close" icon="close" label={t('common.close')} onPress={goBack} />
        </View>
      }
      footer={footer}>
      {children}
    </Screen>
  )
}
