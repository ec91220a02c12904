import type {ReactElement} from 'react'

import {IconButton} from '@components/IconButton'
import {SegmentedControl} from '@components/SegmentedControl'
import {useIsNarrow} from '@hooks/useIsNarrow'
import {useLocalization} from '@i18n/localization'

const VIEWS = ['list', 'calendar'] as const
const VIEW_ICONS = {list: 'format-list-bulleted', calendar: 'calendar-blank-outline'} as const

/** The width that the longest title and its segments need at the default text size. */
const MIN_SEGMENTS_WIDTH = 375

export type HistoryView = (typeof VIEWS)[number]

/** Two segments, or one button for the other view where they would leave the title too little width. */
export function ViewSwitch({view, onChange}: {view: HistoryView; onChange: (view: HistoryView) => void}): ReactElement {
  const {t} = useLocalization()
  const isNarrow = useIsNarrow(MIN_SEGMENTS_WIDTH)

  if (!isNarrow) {
    const options = VIEWS.map(value => ({value, label: t(`workouts.view.${value}`)}))
    return <SegmentedControl options={options} value={view} onChange={onChange} />
  }
  const otherView = view === 'list' ? 'calendar' : 'list'
  return (
    <IconButton
      testID={`segment-${otherView}`}
      icon={VIEW_ICONS[otherView]}
      label={t(`workouts.view.${otherView}`)}
      onPress={() => onChange(otherView)}
    />
  )
}
