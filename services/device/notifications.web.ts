import { REST_ALERT_ID, type AlertText, type NotificationService } from '@/types/notifications';

let timer: ReturnType<typeof setTimeout> | undefined;

async function show({ title, body }: AlertText): Promise<void> {
  if (!document.hidden) return;
  const worker = await navigator.serviceWorker.ready;
  await worker.showNotification(title, { body, tag: REST_ALERT_ID });
}

/** A browser cannot schedule ahead, so this works only while the hidden tab is kept running. */
export const notifications: NotificationService = {
  async schedule(at, text) {
    clearTimeout(timer);
    timer = setTimeout(() => void show(text), at - Date.now());
  },
  async cancel() {
    clearTimeout(timer);
    if (typeof Notification === 'undefined') return;
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications({ tag: REST_ALERT_ID })) ?? []) shown.close();
  },
  async permission(ask = false) {
    if (typeof Notification === 'undefined') return 'unavailable';
    const answer = ask ? await Notification.requestPermission() : Notification.permission;
    return answer === 'default' ? 'unasked' : answer;
  },
};
