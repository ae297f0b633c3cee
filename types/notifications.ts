/** `unavailable` is a browser with no notifications at all, such as Safari in a tab on an iPhone. */
export type AlertPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';

export interface AlertText {
  readonly title: string;
  readonly body: string;
}

/** The app's one local notification. It shows only while the app is in the background. */
export interface NotificationService {
  /** Takes the place of one that is still pending. */
  schedule(at: number, text: AlertText): Promise<void>;
  /** Calls it off, and takes it out of the tray if it has arrived. */
  cancel(): Promise<void>;
  /** With `ask`, shows the system's prompt if it can still be shown. */
  permission(ask?: boolean): Promise<AlertPermission>;
}

/** A fixed id lets a relaunched app cancel the alert. */
export const REST_ALERT_ID = 'rest-over';
/** Milliseconds off and on, in turn. */
export const REST_VIBRATION = [0, 400, 200, 400];
