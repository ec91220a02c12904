import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {IconTile} from '@components/IconTile'
import {MessageText} from '@components/MessageText'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

const STATEMENTS = [
  {name: 'privacy', icon: 'lock-outline', color: 'accent'},
  {name: 'writes', icon: 'pencil-outline', color: 'body'},
  {name: 'notMedical', icon: 'information-outline', color: 'sleep'}
] as const

/** What the user is told before the permission sheet opens. */
export function Statements(): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  return (
    <View style={styles.statements}>
      {STATEMENTS.map(({name, icon, color}) => (
        <View key={name} accessible style={styles.statement}>
          {!isLargeText && <IconTile icon={icon} color={color} size={44} />}
          <MessageText title={t(`onboarding.${name}.title`)} message={t(`onboarding.${name}.message`)} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  statements: {gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xl},
  statement: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg}
})
