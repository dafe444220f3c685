/** Records failures on the phone. Nothing is sent anywhere. */
export interface Logger {
  /** `operation` names what failed. Records `error` with its chain of causes. Never throws. */
  logError(operation: string, error: unknown): void;
}
