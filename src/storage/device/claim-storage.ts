/** On a phone there is one copy of the app, and its files are its own. */
export async function claimStorage(_onWaiting: () => void): Promise<void> {}
