import type {ReactElement} from 'react'

import {Skeleton} from '@components/Skeleton'
import {RADIUS} from '@styles/layout'

export function DetailSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={220} radius={RADIUS.lg} />
      <Skeleton height={14} width="30%" />
      <Skeleton height={46} width="45%" />
      <Skeleton height={16} width="70%" />
      <Skeleton height={190} radius={RADIUS.lg} />
      <Skeleton height={140} radius={RADIUS.lg} />
    </>
  )
}
