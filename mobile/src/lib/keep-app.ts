/** A phone has the app installed. */
export async function keepAppOffline(): Promise<void> {}
