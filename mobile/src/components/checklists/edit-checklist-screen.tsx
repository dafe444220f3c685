import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/components/ui/not-found-screen';
import { useChecklists } from '@/stores/checklists';

import { ChecklistForm } from './checklist-form';

export function EditChecklistScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A snapshot, so that a deleted checklist's form stays on screen during the transition.
  const [checklists] = useState(useChecklists());
  const checklist = checklists.find((candidate) => candidate.id === id);
  return checklist ? <ChecklistForm key={id} checklist={checklist} /> : <NotFoundScreen />;
}
