import type {UseQueryResult} from '@tanstack/react-query'
import type {ReactNode} from 'react'

import {HealthErrorView} from '@components/HealthErrorView'

interface Props<Data> {
  query: UseQueryResult<Data>
  skeleton: ReactNode
  /** Replaces the full-card HealthErrorView. */
  renderError?: (error: unknown, onRetry: () => void) => ReactNode
  children: (data: Data) => ReactNode
}

/** Shows a health query's skeleton, error or data. A failed refresh keeps the last data. */
export function QueryBoundary<Data>({query, skeleton, renderError, children}: Props<Data>): ReactNode {
  const {data, error} = query
  if (data !== undefined) return children(data)
  if (error === null) return skeleton
  const retry = (): void => void query.refetch()
  return renderError ? renderError(error, retry) : <HealthErrorView error={error} onRetry={retry} />
}
