import { ServiceError } from '@/services/service-error';

import { SLOW_DELAY_MS, type RemoteService, type ServiceMode } from './dev-state';
import { devStore } from './dev-store';

export function setServiceMode(service: RemoteService, mode: ServiceMode): void {
  devStore.setState(({ serviceModes }) => ({ serviceModes: { ...serviceModes, [service]: mode } }));
}

/** Runs `request` with the delay or failure that the dev panel sets for `service`. */
export async function callService<Result>(
  service: RemoteService,
  request: () => Promise<Result>,
): Promise<Result> {
  const { isOffline, serviceModes } = devStore.getState();
  const mode = serviceModes[service];
  if (isOffline) throw new ServiceError('unreachable', `Service ${service}: isOffline is true`);
  if (mode === 'pending') return new Promise(() => undefined);
  if (mode === 'slowFailingOnce') setServiceMode(service, 'slow');
  if (mode === 'slow' || mode === 'slowFailingOnce') {
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }
  if (mode === 'failing' || mode === 'slowFailingOnce') {
    throw new ServiceError('serverError', `Service ${service}: mode is ${mode}`);
  }
  return request();
}
