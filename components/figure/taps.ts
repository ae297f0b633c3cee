/** About as long as a tap takes to be saved and shown on a slow phone. */
const TAP_MS = 300;

let busyUntil = 0;

/** Called as a finger lands and as it lifts. Figures then wait, so that the tap has the thread to itself. */
export function announceTap(): void {
  busyUntil = performance.now() + TAP_MS;
}

export const isTapUnderWay = (): boolean => performance.now() < busyUntil;
