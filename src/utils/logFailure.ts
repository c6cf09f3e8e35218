/** Returns a rejection handler for background work that has no caller to report to. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed`, error);
}
