import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {Skeleton} from '@components/Skeleton'

export function ChartCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={88} height={16} />
      <Skeleton width={160} height={44} />
      <Skeleton width={130} height={14} />
      <Skeleton height={208} />
      <Divider />
      <Skeleton height={39} />
      <Skeleton width="80%" height={19} />
    </Card>
  )
}
