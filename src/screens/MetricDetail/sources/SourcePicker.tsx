import type {ReactElement} from 'react'
import DropDownPicker, {type RenderListItemPropsInterface} from 'react-native-dropdown-picker'

import {Icon} from '@components/Icon'
import {RadioRow} from '@components/RadioRow'
import type {HealthSource} from '@data/models/sample'
import {useLocalization} from '@i18n/localization'
import {RADIUS, SPACING, TOUCH_TARGET} from '@styles/layout'
import {createStyles} from '@styles/theme'
import {TEXT_STYLES} from '@styles/typography'

const MAX_LIST_HEIGHT = 310

interface Props {
  /** Names the control for screen readers. */
  label: string
  options: HealthSource[]
  value: string
  onChange: (id: string) => void
  isOpen: boolean
  onOpenChange: (isOpen: boolean) => void
}

function OptionRow({item, label, isSelected, onPress}: RenderListItemPropsInterface<string>): ReactElement {
  // The library declares that `onPress` takes the value, but its implementation takes the item.
  return <RadioRow title={label} isSelected={isSelected} onPress={() => onPress(item as string)} />
}

function OpenIcon(): ReactElement {
  return <Icon name="chevron-down" size={16} color="textSecondary" />
}

function CloseIcon(): ReactElement {
  return <Icon name="chevron-up" size={16} color="textSecondary" />
}

export function SourcePicker({label, options, value, onChange, isOpen, onOpenChange}: Props): ReactElement {
  const {t} = useLocalization()
  const styles = useStyles()
  const name = options.find(({id}) => id === value)?.name ?? ''
  return (
    <DropDownPicker
      testID="source-picker"
      items={options.map(option => ({value: option.id, label: option.name}))}
      value={value}
      // The library's first render shows the placeholder, whose default is English.
      placeholder={name}
      setValue={getValue => onChange(getValue(value))}
      open={isOpen}
      setOpen={open => onOpenChange(typeof open === 'function' ? open(isOpen) : open)}
      listMode="SCROLLVIEW"
      dropDownDirection="BOTTOM"
      maxHeight={MAX_LIST_HEIGHT}
      closeOnBackPressed
      disableBorderRadius={false}
      renderListItem={OptionRow}
      ArrowDownIconComponent={OpenIcon}
      ArrowUpIconComponent={CloseIcon}
      props={{
        accessibilityRole: 'button',
        'aria-expanded': isOpen,
        'aria-label': t('metrics.source.pickerLabel', {label, name})
      }}
      labelProps={{maxFontSizeMultiplier: 2}}
      containerStyle={isOpen ? styles.openContainer : styles.closedContainer}
      style={[styles.button, isOpen && styles.openButton]}
      textStyle={styles.label}
      arrowIconContainerStyle={styles.icon}
      dropDownContainerStyle={styles.list}
      scrollViewProps={{contentContainerStyle: styles.listContent}}
    />
  )
}

const useStyles = createStyles(({colors}) => ({
  closedContainer: {width: 'auto', maxWidth: '100%', marginHorizontal: -SPACING.xs},
  openContainer: {width: '100%'},
  // The border has the screen's color, which leaves a 36 pt pill inside the 44 pt target, as on a Chip.
  button: {
    alignSelf: 'flex-start',
    width: 'auto',
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderWidth: SPACING.xs,
    borderColor: colors.background,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface
  },
  openButton: {marginLeft: -SPACING.xs},
  label: {...TEXT_STYLES.labelLarge, flex: 0, flexShrink: 1, flexBasis: 'auto', color: colors.textSecondary},
  icon: {marginLeft: 6},
  // In the layout and not above it: Android cannot scroll a list that lies outside its parent.
  list: {
    position: 'relative',
    top: 0,
    marginTop: SPACING.xs,
    borderWidth: 0,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface
  },
  listContent: {paddingHorizontal: SPACING.lg}
}))
