import type { LocationProvider } from '@/services/location-provider';
import type { Services } from '@/services/services';

import { createMemoryReportsApi } from '../../dev/stand-ins/memory-reports-api';
import { createFixedLocationProvider } from '../fakes/fixed-location-provider';
import { buildSpot } from './builders';
import { pressControl } from './press-control';
import { advanceTime, renderApp } from './render-app';

const SPOTS = [buildSpot({ id: 'distant', name: 'Distant', lat: 47.7 }), buildSpot({ order: 1 })];

/** Opens the form from Community, and returns a spy on postReport. */
export async function openForm(
  location: LocationProvider = createFixedLocationProvider(),
  services: Partial<Services> = {},
) {
  const reports = services.reports ?? createMemoryReportsApi();
  await renderApp({
    url: '/community',
    spots: SPOTS,
    services: { reports, location, ...services },
  });
  await pressControl('button', 'Report');
  await advanceTime(100);
  return jest.spyOn(reports, 'postReport');
}

export async function fillRequiredFields(): Promise<void> {
  await pressControl('radio', 'Chop');
  await pressControl('radio', 'Current 2 of 5');
}

export async function submitForm(buttonName = 'Send report'): Promise<void> {
  await fillRequiredFields();
  await pressControl('button', buttonName);
  await advanceTime(100);
}
