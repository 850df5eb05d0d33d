/** Logs the error's class only: its message can quote an expense's name or amount. */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  console.warn(`${operation} failed: ${errorName}`);
}
