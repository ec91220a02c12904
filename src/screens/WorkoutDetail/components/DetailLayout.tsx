import {type ReactElement, type ReactNode, useState} from 'react'
import {ScrollView, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {HealthRefreshControl} from '@components/HealthRefreshControl'
import {useScreenContentStyle} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

/** The scroll offset from which the header is opaque and shows its title. */
const OPAQUE_HEADER_OFFSET = 48

interface Props {
  title: string
  hasMap: boolean
  /** `isOverMap` is true while the header floats on the map. */
  renderAction: (isOverMap: boolean) => ReactNode
  /** Spans the screen's width and extends under the header and the status bar. */
  hero: ReactNode
  children: ReactNode
}

export function DetailLayout({title, hasMap, renderAction, hero, children}: Props): ReactElement {
  const styles = useStyles()
  const {top} = useSafeAreaInsets()
  const contentStyle = useScreenContentStyle()
  const [isScrolled, setIsScrolled] = useState(false)
  const isOverMap = hasMap && !isScrolled
  return (
    <View style={styles.screen}>
      <View style={[styles.header, {paddingTop: top}, isScrolled && styles.opaqueHeader]}>
        <ScreenHeader title={isScrolled ? title : undefined} isOverMap={isOverMap} action={renderAction(isOverMap)} />
      </View>
      <ScrollView
        testID="workout-detail"
        refreshControl={<HealthRefreshControl progressViewOffset={top} />}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) => setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)}>
        {hero}
        <View style={[contentStyle, styles.content]}>{children}</View>
      </ScrollView>
    </View>
  )
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  header: {position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1},
  opaqueHeader: {backgroundColor: colors.background},
  content: {paddingTop: SPACING.lg, gap: SPACING.md}
}))
