import type {LocalNotification} from '@service/notifications/Notifications'

import {FakeNotifications} from '../fakes/FakeNotifications'

/** Shows each notification in a browser dialog, whose OK button stands for a tap. */
export class BrowserNotifications extends FakeNotifications {
  override async post({title, body}: LocalNotification): Promise<void> {
    if (window.confirm(`${title}\n${body}`)) this.tapNotification()
  }
}
