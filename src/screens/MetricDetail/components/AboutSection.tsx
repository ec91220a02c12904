import type {ReactElement} from 'react'

import {Card} from '@components/Card'
import {Disclaimer} from '@components/Disclaimer'
import {SectionHeader} from '@components/SectionHeader'
import {Text} from '@components/Text'
import type {MetricType} from '@data/models/metric'
import {useLocalization} from '@i18n/localization'
import {useAccessStatus} from '@queries/core/useAccessStatus'

export function AboutSection({type}: {type: MetricType}): ReactElement | null {
  const {t} = useLocalization()
  const platform = useAccessStatus().data?.platform
  if (!platform) return null

  return (
    <>
      <SectionHeader title={t('metrics.aboutTitle')} />
      <Card>
        <Text testID="metric-about" variant="bodyMedium" color="textSecondary">
          {t(type === 'hrv' ? `metrics.about.hrv.${platform}` : `metrics.about.${type}`)}
        </Text>
      </Card>
      <Disclaimer />
    </>
  )
}
