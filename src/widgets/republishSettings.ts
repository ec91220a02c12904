import type {SnapshotPublisher} from '@service/snapshotPublisher/SnapshotPublisher'

import type {SnapshotSettings} from './buildSnapshot'

/** While health data cannot be read, a change of Pro and turning alerts off still reach the previous snapshot. */
export async function republishSettings(
  publisher: SnapshotPublisher,
  {isPro, stressAlerts}: SnapshotSettings
): Promise<void> {
  const previous = await publisher.getPublished()
  if (!previous) return

  const stressThresholds = stressAlerts ? previous.stressThresholds : undefined
  if (isPro !== previous.isPro || stressThresholds !== previous.stressThresholds) {
    await publisher.publish({...previous, isPro, stressThresholds})
  }
}
