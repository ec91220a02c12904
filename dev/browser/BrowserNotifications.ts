import type {LocalNotification} from '@service/notifications/Notifications'

import {FakeNotifications} from '../fakes/FakeNotifications'

/** Shows each notification in a browser dialog. */
export class BrowserNotifications extends FakeNotifications {
  override async post({title, body}: LocalNotification): Promise<void> {
    window.alert(`${title}\n${body}`)
  }
}
