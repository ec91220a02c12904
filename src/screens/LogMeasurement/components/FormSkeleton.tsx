import type {ReactElement} from 'react'

import {Skeleton} from '@components/Skeleton'
import {RADIUS, TOUCH_TARGET} from '@styles/layout'

export function FormSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={TOUCH_TARGET} radius={RADIUS.md} />
      <Skeleton height={178} radius={RADIUS.lg} />
      <Skeleton height={117} radius={RADIUS.lg} />
    </>
  )
}
