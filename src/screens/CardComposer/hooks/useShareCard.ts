import {type RefObject, useRef, useState} from 'react'
import type {View} from 'react-native'

import {showNotice} from '@components/Notice/showNotice'
import type {Workout} from '@data/models/workout'
import {toDayKey} from '@domain/time/days'
import {useLocalization} from '@i18n/localization'
import {useServices} from '@service/services'

import {IMAGE_SIZE} from '../card/layout'

interface CardSharing {
  cardRef: RefObject<View | null>
  isSharing: boolean
  shareCard: () => Promise<void>
}

export function useShareCard({activityType, start}: Workout): CardSharing {
  const {fileSharing} = useServices()
  const {t} = useLocalization()
  const cardRef = useRef<View>(null)
  const [isSharing, setIsSharing] = useState(false)

  async function shareCard(): Promise<void> {
    if (!cardRef.current) return
    setIsSharing(true)
    try {
      await fileSharing.shareViewImage(`tidemark-${activityType}-${toDayKey(start)}.png`, cardRef.current, IMAGE_SIZE)
    } catch {
      showNotice({tone: 'error', title: t('workouts.card.failed'), detail: t('workouts.card.failedDetail')})
    } finally {
      setIsSharing(false)
    }
  }

  return {cardRef, isSharing, shareCard}
}
