import {Platform} from 'react-native'
import type {ReactElement} from 'react'

import {AccessDeniedView} from '@components/AccessDeniedView'
import {BackgroundAccessNotice} from '@components/BackgroundAccessNotice'
import {HealthErrorView} from '@components/HealthErrorView'
import {Screen} from '@components/Screen'
import {ScreenHeader} from '@components/ScreenHeader'
import {SectionHeader} from '@components/SectionHeader'
import {Skeleton} from '@components/Skeleton'
import {StepsCard} from '@components/StepsCard'
import {Text} from '@components/Text'
import {useWidgetSnapshot} from '@hooks/useWidgetSnapshot'
import {useLocalization} from '@i18n/localization'
import {RADIUS} from '@styles/layout'

import {PreviewRow} from './components/PreviewParts'
import {WatchPreviews} from './components/WatchPreviews'
import {WidgetPreviews} from './components/WidgetPreviews'
import {WATCH_HEIGHT, WATCH_RADIUS, WIDGET_HEIGHT} from './index.styled'

function SkeletonPair({height, radius}: {height: number; radius: number}): ReactElement {
  return (
    <PreviewRow>
      <Skeleton height={height} radius={radius} />
      <Skeleton height={height} radius={radius} />
    </PreviewRow>
  )
}

export function WidgetGalleryScreen(): ReactElement {
  const {t} = useLocalization()
  const {snapshot, query} = useWidgetSnapshot()
  const platform = Platform.OS === 'android' ? 'android' : 'ios'
  const widgetSteps = (['hold', 'open', 'choose'] as const).map(step => t(`widgets.gallery.${platform}.${step}`))
  const watchSteps = (['install', 'finish'] as const).map(step => t(`widgets.gallery.${platform}.${step}`))
  const isDenied = query.data?.rings === null && query.data.star.reading === null

  return (
    <Screen header={<ScreenHeader title={t('widgets.gallery.title')} />}>
      {(snapshot || query.isPending) && <Text color="textSecondary">{t('widgets.gallery.intro')}</Text>}
      {!snapshot && query.isError && <HealthErrorView error={query.error} onRetry={() => void query.refetch()} />}
      {isDenied && <AccessDeniedView />}

      <SectionHeader variant="overline" title={t('widgets.gallery.widgets')} />
      {snapshot && <WidgetPreviews snapshot={snapshot} />}
      {query.isPending && (
        <>
          <SkeletonPair height={WIDGET_HEIGHT} radius={RADIUS.lg} />
          <Skeleton height={WIDGET_HEIGHT} radius={RADIUS.lg} />
        </>
      )}
      <StepsCard title={t('widgets.gallery.addWidget')} steps={widgetSteps} />
      {!isDenied && <BackgroundAccessNotice message={t('widgets.gallery.backgroundRefused')} />}

      <SectionHeader variant="overline" title={t('widgets.gallery.watch')} />
      {snapshot && <WatchPreviews snapshot={snapshot} />}
      {query.isPending && <SkeletonPair height={WATCH_HEIGHT} radius={WATCH_RADIUS} />}
      <StepsCard title={t('widgets.gallery.addWatch')} steps={watchSteps} />
    </Screen>
  )
}
