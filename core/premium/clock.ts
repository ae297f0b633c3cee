/** The time that Premium runs on. It moves forward with the device's clock and never back with it. */
export interface SteadyClock {
  readonly time: number;
  /** What the device's clock read at `time`. */
  readonly deviceTime: number;
}

/** `notBefore` is an instant known to have passed, such as the store's last answer. */
export function advanceClock(
  clock: SteadyClock | undefined,
  deviceTime: number,
  notBefore: number,
): SteadyClock {
  const time = clock ? clock.time + Math.max(0, deviceTime - clock.deviceTime) : deviceTime;
  return { time: Math.max(time, notBefore), deviceTime };
}
