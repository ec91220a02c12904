import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Gauge} from '@components/Gauge'
import {Skeleton} from '@components/Skeleton'
import {READINESS_TERMS} from '@domain/readiness/readinessScore'
import {RADIUS, TOUCH_TARGET} from '@styles/layout'

import {HistorySkeleton} from './HistoryCard'
import {GAUGE_SIZE, SummaryLayout} from './Summary'

export function ReadinessSkeleton(): ReactElement {
  return (
    <>
      <SummaryLayout>
        <Gauge size={GAUGE_SIZE} fraction={0} />
        <Skeleton width={170} height={30} />
        <Skeleton width={250} height={38} />
      </SummaryLayout>
      <Skeleton width={200} height={22} />
      <Card>
        {READINESS_TERMS.map(term => (
          <Skeleton key={term} height={44} />
        ))}
      </Card>
      <Skeleton height={34} />
      <Skeleton width={100} height={22} />
      <Skeleton height={TOUCH_TARGET} radius={RADIUS.md} />
      <HistorySkeleton />
    </>
  )
}
