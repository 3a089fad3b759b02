/** A browser reads a chosen file where it lies. */
export async function removePickedCopies(): Promise<void> {}
