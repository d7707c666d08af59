/** Records a failure that the app recovers from. Nothing leaves the device. */
export interface Logger {
  logError(operation: string, error: unknown): void;
}

export const consoleLogger: Logger = {
  logError: (operation, error) => console.warn(`${operation} failed`, error),
};
