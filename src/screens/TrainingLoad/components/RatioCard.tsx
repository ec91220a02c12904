import {StyleSheet, View} from 'react-native'
import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {getRatioColor, LoadBandBadge, LoadBandScale} from '@components/LoadBand'
import {Skeleton} from '@components/Skeleton'
import {Text} from '@components/Text'
import {MISSING_VALUE} from '@i18n/format/quantity'
import {useLocalization} from '@i18n/localization'
import type {TrainingLoadDetails} from '@queries/scores/loadTrainingLoad'
import {SPACING} from '@styles/layout'

import {describeLoad} from '../index.util'

export function RatioSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width={220} height={15} />
      <Skeleton width={110} height={46} />
      <LoadBandScale ratio={null} band="buildingBaseline" />
      <Skeleton height={38} />
    </Card>
  )
}

export function RatioCard({load}: {load: TrainingLoadDetails}): ReactElement {
  const localization = useLocalization()
  const {t, format} = localization
  return (
    <Card style={styles.card}>
      <Text variant="overline">{t('scores.load.ratioTitle')}</Text>
      <View accessible style={styles.ratio}>
        <Text testID="load-ratio" variant="display" color={getRatioColor(load.band)}>
          {load.ratio === null ? MISSING_VALUE : format.number(load.ratio, 2)}
        </Text>
        <LoadBandBadge testID="load-band" band={load.band} />
      </View>
      <LoadBandScale ratio={load.ratio} band={load.band} />
      <Text variant="bodyMedium" color="textSecondary">
        {describeLoad(load, localization)}
      </Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  ratio: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm
  }
})
