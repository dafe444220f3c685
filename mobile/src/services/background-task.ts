/** The app's one periodic task. The system decides when it runs. */
export interface BackgroundTask {
  /** Sets what the task runs. Call it while the entry loads: the task can start with no UI. */
  define(run: () => Promise<void>): void;
  /** False where the system never runs the task. */
  isAvailable(): Promise<boolean>;
  /** Registers or unregisters the task. Safe to repeat. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
