import { REST_ALERT_ID, REST_ALERT_TITLE, type NotificationService } from '@/types/notifications';

let timer: ReturnType<typeof setTimeout> | undefined;

async function show(body: string): Promise<void> {
  if (!document.hidden) return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(REST_ALERT_TITLE, { body, tag: REST_ALERT_ID });
}

/** A browser cannot schedule ahead, so this works only while the hidden tab is kept running. */
export const notifications: NotificationService = {
  async schedule(at, text) {
    clearTimeout(timer);
    timer = setTimeout(() => void show(text), at - Date.now());
    return REST_ALERT_ID;
  },
  cancel: async () => clearTimeout(timer),
  async permission(ask = false) {
    // Safari on an iPhone has no notifications outside an installed web app.
    if (typeof Notification === 'undefined') return 'denied';
    const answer = ask ? await Notification.requestPermission() : Notification.permission;
    return answer === 'default' ? 'unasked' : answer;
  },
};
