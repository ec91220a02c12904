import type {ReactElement} from 'react'

import {ValueText} from '@components/ValueText'
import type {DayKey} from '@data/models/time'
import {joinQuantity} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import {type BmiReading, useBmiReading} from '@queries/body/useBmiReading'

import {BmiScale} from '../BmiScale'
import {Tile, TileMessage} from './Tile'

export function BmiTile({day}: {day: DayKey}): ReactElement {
  const {t, format} = useLocalization()
  const query = useBmiReading(day)

  function renderReading({bmi, height}: BmiReading): ReactElement {
    if (!height) return <TileMessage message={t('body.bmi.needsHeight')} />
    if (bmi === undefined) return <TileMessage message={t('common.state.noData')} />
    // No-break spaces keep the height on one line.
    const unit = t('body.bmi.atHeight', {height: joinQuantity(format.height(height.value))}).replaceAll(' ', '\u00a0')
    return (
      <>
        <ValueText quantity={[{value: format.metricNumber('bmi', bmi), unit}]} />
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
