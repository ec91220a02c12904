import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'
import {RADIUS, SPACING} from '@styles/layout'
import {createStyles} from '@styles/theme'

/** Numbered instructions for something that the user does outside the app. */
export function StepsCard({title, steps}: {title: string; steps: string[]}): ReactElement {
  const styles = useStyles()
  return (
    <Card>
      <Text role="heading" variant="titleSmall">
        {title}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="labelLarge" color="accent" maxFontSizeMultiplier={1.4}>
              {index + 1}
            </Text>
          </View>
          <Text variant="bodyMedium" color="textSecondary" style={styles.text}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  )
}

const useStyles = createStyles(({tints}) => ({
  step: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: tints.accent
  },
  text: {flex: 1}
}))
