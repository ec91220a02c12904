import type {WidgetSnapshot} from '@data/models/snapshot'
import type {SnapshotPublisher} from '@service/snapshotPublisher/SnapshotPublisher'

export class FakeSnapshotPublisher implements SnapshotPublisher {
  readonly snapshots: WidgetSnapshot[] = []
  isWatchAppInstalled = false

  async publish(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshots.push(snapshot)
  }

  async getPublished(): Promise<WidgetSnapshot | null> {
    return this.snapshots.at(-1) ?? null
  }

  async isWatchSendingAlerts(): Promise<boolean> {
    return this.isWatchAppInstalled
  }
}
