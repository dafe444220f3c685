import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  respond: (isConfirmed: boolean) => void;
}

export const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

/** Opens the app's dialog, and resolves to whether the rider confirmed. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return new Promise((resolve) => {
    function respond(isConfirmed: boolean): void {
      usePendingConfirmation.setState(null, true);
      resolve(isConfirmed);
    }
    usePendingConfirmation.setState({ ...request, respond }, true);
  });
}
