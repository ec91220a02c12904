/** The text appears on the lock screen, so it must hold no health value. */
export interface LocalNotification {
  title: string
  body: string
  /** The name under which Android's settings list these notifications. */
  channelName: string
}

/** Local notifications only: the app never requests a push token. */
export interface Notifications {
  hasPermission(): Promise<boolean>
  /** Resolves to false without a prompt when the user has refused before. */
  requestPermission(): Promise<boolean>
  openSettings(): Promise<void>
  post(notification: LocalNotification): Promise<void>
  /** Calls `listener` once per tap, including the tap that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void
}
