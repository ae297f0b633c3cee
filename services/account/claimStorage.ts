/** A phone runs one copy of the app, so its storage is never in use elsewhere. */
export async function claimStorage(_onWait: () => void): Promise<void> {}
