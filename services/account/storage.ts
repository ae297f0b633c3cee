/** A phone always lets the app store files. */
export async function checkStorage(): Promise<void> {}

/** It runs one copy of the app, so there is never another to wait for. */
export async function claimStorage(_onWait: () => void): Promise<boolean> {
  return false;
}

/** It has no limit on the number of files either. */
export async function makeRoomFor(_name: string): Promise<void> {}
