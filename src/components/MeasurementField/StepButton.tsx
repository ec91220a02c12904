import {type ReactElement, useEffect, useEffectEvent, useState} from 'react'
import {selectionAsync} from 'expo-haptics'

import {Icon} from '@components/Icon'
import {Touchable} from '@components/Touchable'
import {useLocalization} from '@i18n/localization'

import {useStyles} from './index.styled'

const REPEAT_INTERVAL_MS = 80

interface Props {
  direction: 1 | -1
  onStep: (direction: 1 | -1) => void
}

/** Steps once on a tap, and repeatedly during a long press. */
export function StepButton({direction, onStep}: Props): ReactElement {
  const styles = useStyles()
  const {t} = useLocalization()
  const [isRepeating, setIsRepeating] = useState(false)

  function stepValue(): void {
    void selectionAsync()
    onStep(direction)
  }
  const repeatStep = useEffectEvent(stepValue)

  useEffect(() => {
    if (!isRepeating) return
    const intervalId = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isRepeating])

  return (
    <Touchable
      testID={direction > 0 ? 'measurement-increase' : 'measurement-decrease'}
      aria-label={t(direction > 0 ? 'body.field.increase' : 'body.field.decrease')}
      onPress={stepValue}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      style={styles.stepButton}>
      <Icon name={direction > 0 ? 'plus' : 'minus'} size={22} />
    </Touchable>
  )
}
