import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useChecklists } from '@/stores/checklists';

import { ChecklistForm } from './checklist-form';

export function EditChecklistScreen() {
  const checklist = useRouteRecord(useChecklists());
  return checklist ? (
    <ChecklistForm key={checklist.id} checklist={checklist} />
  ) : (
    <NotFoundScreen />
  );
}
