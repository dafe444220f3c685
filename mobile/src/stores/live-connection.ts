import { create } from 'zustand';

/** True while reports arrive over the live connection. */
export const useIsLive = create<boolean>(() => false);
