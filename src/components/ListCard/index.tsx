import {Children, Fragment, isValidElement, type ReactElement, type ReactNode} from 'react'
import {StyleSheet} from 'react-native'

import {Card} from '@components/Card'
import {Divider} from '@components/Divider'
import {SPACING} from '@styles/layout'

/** A card of rows with a divider between each two. */
export function ListCard({children}: {children: ReactNode}): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({card: {paddingVertical: SPACING.xxs, gap: 0}})
