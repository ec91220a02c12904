import type {LocalNotification, Notifications} from '@service/notifications/Notifications'

export class FakeNotifications implements Notifications {
  readonly posted: LocalNotification[] = []
  /** `undetermined` becomes `granted` on request. */
  permission: 'granted' | 'undetermined' | 'denied' = 'granted'
  private tapListener?: () => void
  private hasPendingTap = false

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted'
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = 'granted'
    return this.hasPermission()
  }

  /** There is no system screen to open. */
  async openSettings(): Promise<void> {}

  async post(notification: LocalNotification): Promise<void> {
    this.posted.push(notification)
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListener = listener
    if (this.hasPendingTap) this.tapNotification()
    return () => (this.tapListener = undefined)
  }

  /** Without a subscriber, this is the tap that launches the app. */
  tapNotification(): void {
    this.hasPendingTap = !this.tapListener
    this.tapListener?.()
  }
}
