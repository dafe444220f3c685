/** Records failures on the phone. Nothing is sent anywhere. */
export interface Logger {
  /** `operation` names what failed. Records `error` with its chain of causes. Never throws. */
  logError(operation: string, error: unknown): void;
  /** Offers the log on the share sheet. Resolves to false, without it, if the log is empty. */
  shareLog(): Promise<boolean>;
  deleteLog(): void;
}
