import type { Spot } from '@/domain/spot';
import { spotCollection } from '@/stores/collections';

import { enterText } from './enter-text';
import { pressControl } from './press-control';

export async function fillRequiredFields(): Promise<void> {
  await enterText('Latitude', '47.65');
  await enterText('Longitude', '−2.76');
  await enterText('Name', 'Conleau');
}

/** Presses Save and returns the last stored spot. */
export async function saveSpot(): Promise<Spot | undefined> {
  await pressControl('button', 'Save spot');
  return spotCollection.getValue().at(-1);
}
