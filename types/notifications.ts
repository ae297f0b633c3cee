export type AlertPermission = 'granted' | 'denied' | 'unasked';

/** Local notifications. One shows only while the app is in the background. */
export interface NotificationService {
  /** Resolves to its id. It takes the place of one that is still pending. */
  schedule(at: number, text: string): Promise<string>;
  cancel(id: string): Promise<void>;
  /** With `ask`, shows the system's prompt if it can still be shown. */
  permission(ask?: boolean): Promise<AlertPermission>;
}

/** The one alert there is. A fixed id lets a relaunched app cancel it. */
export const REST_ALERT_ID = 'rest-over';
export const REST_ALERT_TITLE = 'Rest is over';
/** Milliseconds off and on, in turn. */
export const REST_VIBRATION = [0, 400, 200, 400];
