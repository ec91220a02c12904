import {View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Text} from '@components/Text'

import {useStyles} from '../index.styled'

export function StepsCard({title, steps}: {title: string; steps: string[]}): ReactElement {
  const styles = useStyles()
  return (
    <Card>
      <Text role="heading" variant="titleSmall">
        {title}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.iconRow}>
          <View style={styles.stepNumber}>
            <Text variant="labelLarge" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text variant="bodyMedium" color="textSecondary" style={styles.grow}>
            {step}
          </Text>
        </View>
      ))}
    </Card>
  )
}
