import {type ReactElement, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Icon} from '@components/Icon'
import {ListCard} from '@components/ListCard'
import {ListRow} from '@components/ListRow'
import {Text} from '@components/Text'
import {Touchable} from '@components/Touchable'
import type {LicenseGroup} from '@data/models/license'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

/** Expands to the copyright notices and the text of one license. */
export function LicenseCard({id, text, notices}: LicenseGroup): ReactElement {
  const {t} = useLocalization()
  const [isExpanded, setIsExpanded] = useState(false)
  const packageCount = notices.flatMap(notice => notice.names).length
  return (
    <ListCard>
      <Touchable testID={`license-${id}`} aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          isEmphasized
          icon="scale-balance"
          color="body"
          title={id}
          subtitle={t('settings.licenses.count', {count: packageCount})}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.section}>
          {notices.map(({copyright, names}) => (
            <View key={copyright} accessible>
              <Text variant="labelLarge">{names.join(', ')}</Text>
              <Text variant="bodySmall" color="textMuted">
                {copyright}
              </Text>
            </View>
          ))}
        </View>
      )}
      {isExpanded && (
        <Text selectable variant="bodySmall" color="textSecondary" style={styles.section}>
          {text}
        </Text>
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({section: {gap: SPACING.md, paddingVertical: SPACING.lg}})
