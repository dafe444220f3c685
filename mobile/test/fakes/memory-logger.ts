import type { Logger } from '@/services/logger';

export interface MemoryLogger extends Logger {
  entries: { operation: string; error: unknown }[];
}

export function createMemoryLogger(): MemoryLogger {
  const entries: MemoryLogger['entries'] = [];
  return {
    entries,
    logError: (operation, error) => void entries.push({ operation, error }),
    shareLog: async () => entries.length > 0,
    deleteLog: () => void entries.splice(0),
  };
}
