import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactElement, ReactNode} from 'react'

import {CardError} from '@components/CardError'
import {QueryBoundary} from '@components/QueryBoundary'

interface Props<Data> {
  /** Names the section in its error card. */
  title: string
  query: UseQueryResult<Data>
  skeleton: ReactNode
  children: (data: Data) => ReactNode
}

/** A QueryBoundary for one section of a screen, which fails as a compact card. */
export function SectionBoundary<Data>({title, ...props}: Props<Data>): ReactElement {
  return (
    <QueryBoundary
      {...props}
      renderError={(error, onRetry) => <CardError title={title} error={error} onRetry={onRetry} />}
    />
  )
}
