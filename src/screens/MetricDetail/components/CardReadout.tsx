import type {ComponentProps, ReactElement} from 'react'

import {ReadoutArea} from '@components/charts/ReadoutArea'
import {SectionHeader} from '@components/SectionHeader'
import {SPACING} from '@styles/layout'

import {CardFigure} from './CardFigure'

interface Props extends ComponentProps<typeof CardFigure> {
  title: string
  /** The date or period of the figure. */
  hint: string
}

/** The heading and the figure above a section card's chart. */
export function CardReadout({title, hint, ...figureProps}: Props): ReactElement {
  return (
    <ReadoutArea gap={SPACING.md}>
      <SectionHeader variant="card" title={title} hint={hint} />
      <CardFigure {...figureProps} />
    </ReadoutArea>
  )
}
