/** Logs a fault. Only the stack is printed: an error's other fields can hold a query's values. */
export function logFault(during: string, error: unknown): void {
  console.error(`${new Date().toISOString()} ${during}: ${error instanceof Error ? error.stack : error}`);
}
