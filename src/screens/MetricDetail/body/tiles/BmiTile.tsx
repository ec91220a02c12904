import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Text} from '@components/Text'
import {ValueText} from '@components/ValueText'
import type {DayKey} from '@data/models/time'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {type BmiReading, useBmiReading} from '@queries/body/useBmiReading'
import {SPACING} from '@styles/layout'

import {BmiScale} from '../BmiScale'
import {Tile, TileMessage} from './Tile'

export function BmiTile({day}: {day: DayKey}): ReactElement {
  const {t, format} = useLocalization()
  const query = useBmiReading(day)

  function renderReading({bmi, height}: BmiReading): ReactElement {
    if (!height) return <TileMessage message={t('body.bmi.needsHeight')} />
    if (bmi === undefined) return <TileMessage message={t('common.state.noData')} />
    return (
      <>
        <View style={styles.figure}>
          <ValueText quantity={format.metric('bmi', bmi)} />
          <Text variant="bodyMedium" color="textMuted">
            {t('body.bmi.atHeight', {height: joinQuantity(format.height(height.value))})}
          </Text>
        </View>
        <BmiScale bmi={bmi} />
      </>
    )
  }

  return (
    <Tile type="bmi" day={day} query={query}>
      {renderReading}
    </Tile>
  )
}

const styles = StyleSheet.create({
  figure: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm}
})
