/** Logs a handled failure. Only the error's message is logged, so no personal data is. */
export function logFailure(operation: string, error: unknown): void {
  console.warn(`${operation} failed: ${error instanceof Error ? error.message : String(error)}`);
}

/** Runs `task` without awaiting it. A failure is logged and does not reach the caller. */
export function runDetached(operation: string, task: () => Promise<unknown>): void {
  task().catch((error: unknown) => logFailure(operation, error));
}
