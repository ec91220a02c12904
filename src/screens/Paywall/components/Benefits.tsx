import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {Text} from '@components/Text'
import {useLocalization} from '@i18n/localization'

import {useStyles} from '../index.styled'

const BENEFITS = ['ranges', 'comparison', 'cards', 'widgets'] as const

export function Benefits({title}: {title: string}): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  return (
    <>
      <View style={styles.titles}>
        <Text variant="overline" color="accent">
          {t('settings.pro.name')}
        </Text>
        <Text role="heading" variant="headlineLarge">
          {title}
        </Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" color="accent" />
            <Text style={styles.grow}>{t(`settings.paywall.benefit.${benefit}`)}</Text>
          </View>
        ))}
      </View>
    </>
  )
}
