/** The device's storage failed in a way that the user can act on. Its message is fit to show. */
export class StorageProblem extends Error {}
