import type { Activity } from '@/domain/activity';
import { activityCollection } from '@/stores/collections';

import { pressControl } from './press-control';

/** Presses Save and returns the activity that is stored afterwards. */
export async function saveForm(): Promise<Activity | undefined> {
  await pressControl('button', 'Save conditions');
  return activityCollection.getValue()[0];
}
