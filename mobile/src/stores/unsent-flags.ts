import { create } from 'zustand';

/** The ids of the reports whose flag request failed since the app started. */
export const useUnsentFlagIds = create<string[]>(() => []);
