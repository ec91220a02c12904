import type {WidgetSnapshot} from '@data/models/snapshot'

export interface SnapshotPublisher {
  /** Stores the snapshot outside backups, reloads the widgets and sends it to the watch. */
  publish(snapshot: WidgetSnapshot): Promise<void>
  /** The snapshot that was published last, or null when none of the current version is stored. */
  getPublished(): Promise<WidgetSnapshot | null>
  /** True when the watchOS app is installed. It then sends the stress alerts, and the phone must not. */
  isWatchSendingAlerts(): Promise<boolean>
}
