import type {LocalNotification, Notifications} from '@service/notifications/Notifications'

export class FakeNotifications implements Notifications {
  readonly posted: LocalNotification[] = []
  /** `undetermined` becomes `granted` on request. */
  permission: 'granted' | 'undetermined' | 'denied' = 'granted'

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
}
