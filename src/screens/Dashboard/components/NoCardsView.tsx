import {StyleSheet, View} from 'react-native'
import {useNavigation} from '@react-navigation/native'
import type {ReactElement} from 'react'

import {Button} from '@components/Button'
import {StateView} from '@components/StateView'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

export function NoCardsView(): ReactElement {
  const {t} = useLocalization()
  const navigation = useNavigation()
  return (
    <View style={styles.container}>
      <StateView
        icon="eye-off-outline"
        title={t('dashboard.allHidden.title')}
        message={t('dashboard.allHidden.message')}>
        <Button
          variant="secondary"
          label={t('dashboard.customize.title')}
          onPress={() => navigation.navigate('CustomizeDashboard')}
        />
      </StateView>
    </View>
  )
}

const styles = StyleSheet.create({container: {marginBottom: SPACING.md}})
