import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Icon} from '@components/Icon'
import {IconButton} from '@components/IconButton'
import {TextInput} from '@components/TextInput'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'
import {TEXT_STYLES} from '@styles/typography'

/** The window width that the longest translation of the label needs as a placeholder. */
const MIN_FULL_PLACEHOLDER_WIDTH = 290

export function SearchField({text, onChange}: {text: string; onChange: (text: string) => void}): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const isNarrow = useIsNarrow(MIN_FULL_PLACEHOLDER_WIDTH)
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textMuted" />
      <TextInput
        testID="workout-search"
        role="searchbox"
        aria-label={t('workouts.search.label')}
        placeholder={t(isNarrow ? 'workouts.search.shortLabel' : 'workouts.search.label')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="textMuted"
          background={null}
          label={t('workouts.search.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface
  },
  input: {
    flex: 1,
    fontFamily: TEXT_STYLES.bodyLarge.fontFamily,
    fontSize: TEXT_STYLES.bodyLarge.fontSize
  }
}))
