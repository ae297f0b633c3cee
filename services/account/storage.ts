/** A phone runs one copy of the app, so its storage is never in use elsewhere. */
export async function claimStorage(_onWait: () => void): Promise<void> {}

/** It has no limit on the number of files either. */
export async function makeRoomFor(_userId: string): Promise<void> {}
