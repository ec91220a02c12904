import {type ReactElement, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Badge} from '@components/Badge'
import {IconButton} from '@components/IconButton'
import {IconTile} from '@components/IconTile'
import {ListCard} from '@components/ListCard'
import {MessageText} from '@components/MessageText'
import {SectionHeader} from '@components/SectionHeader'
import {Sheet} from '@components/Sheet'
import {Text} from '@components/Text'
import type {AccentColor, IconName} from '@data/models/appearance'
import {useIsLargeText} from '@hooks/useIsLargeText'
import {useLocalization} from '@i18n/localization'
import {SPACING} from '@styles/layout'

export interface Explanation {
  title: string
  intro: string
  parts: {title: string; text: string; icon: IconName; color: AccentColor}[]
  levelsTitle: string
  levels: {label: string; range: string; color: AccentColor}[]
  limits: string
}

function ExplanationContent({intro, parts, levelsTitle, levels, limits}: Explanation): ReactElement {
  const {t} = useLocalization()
  const isLargeText = useIsLargeText()
  return (
    <>
      <Text color="textSecondary">{intro}</Text>
      <ListCard>
        {parts.map(({title, text, icon, color}) => (
          <View key={title} accessible style={styles.part}>
            {!isLargeText && <IconTile icon={icon} color={color} />}
            <MessageText title={title} message={text} />
          </View>
        ))}
      </ListCard>
      <SectionHeader variant="overline" title={levelsTitle} />
      <ListCard>
        {levels.map(({label, range, color}) => (
          <View key={label} accessible style={styles.level}>
            <Badge label={label} color={color} />
            <Text variant="bodyMedium" color="textSecondary" isTabular>
              {range}
            </Text>
          </View>
        ))}
      </ListCard>
      <Text variant="bodyMedium" color="textSecondary">
        {limits}
      </Text>
      <Text variant="bodySmall" color="textMuted">
        {t('common.disclaimer')}
      </Text>
    </>
  )
}

/** A header button that opens a score's formula in plain words. */
export function ExplanationSheet({explanation}: {explanation: Explanation}): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <IconButton
        testID="about-button"
        icon="information-outline"
        label={explanation.title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={explanation.title} onClose={() => setIsOpen(false)}>
        <ExplanationContent {...explanation} />
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  part: {flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md},
  level: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm
  }
})
