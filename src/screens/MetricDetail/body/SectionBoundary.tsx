import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactElement, ReactNode} from 'react'

import {Card} from '@components/Card'
import {InlineHealthError} from '@components/InlineHealthError'
import {QueryBoundary} from '@components/QueryBoundary'

import {CardHeader} from '../components/CardHeader'

interface Props<Data> {
  /** Names the section in its error card. */
  title: string
  query: UseQueryResult<Data>
  skeleton: ReactNode
  children: (data: Data) => ReactNode
}

export function SectionBoundary<Data>({title, ...props}: Props<Data>): ReactElement {
  return (
    <QueryBoundary
      {...props}
      renderError={(error, onRetry) => (
        <Card>
          <CardHeader title={title} />
          <InlineHealthError error={error} onRetry={onRetry} />
        </Card>
      )}
    />
  )
}
