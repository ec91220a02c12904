import {widgetSnapshotSchema} from '@data/models/snapshot'

import {getWidgetBridge} from '../../../modules/widget-bridge'
import type {SnapshotPublisher} from './SnapshotPublisher'

export const nativeSnapshotPublisher: SnapshotPublisher = {
  publish: snapshot => getWidgetBridge().writeSnapshot(JSON.stringify(snapshot)),

  async getPublished() {
    const json = await getWidgetBridge().readSnapshot()
    return json ? (widgetSnapshotSchema.safeParse(JSON.parse(json)).data ?? null) : null
  },

  isWatchSendingAlerts: () => getWidgetBridge().isWatchSendingAlerts()
}
