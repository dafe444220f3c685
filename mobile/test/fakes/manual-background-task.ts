import type { BackgroundTask } from '@/services/background-task';

interface ManualBackgroundTask extends BackgroundTask {
  isEnabled(): boolean;
  run(): Promise<void>;
}

/** A task that runs only through `run`. */
export function createManualBackgroundTask({ isAvailable = true } = {}): ManualBackgroundTask {
  let isEnabled = false;
  let definedRun: (() => Promise<void>) | null = null;
  return {
    define(run) {
      definedRun = run;
    },
    isAvailable: async () => isAvailable,
    async setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
    isEnabled: () => isEnabled,
    async run() {
      if (!definedRun) throw new Error('run was called before define');
      await definedRun();
    },
  };
}
