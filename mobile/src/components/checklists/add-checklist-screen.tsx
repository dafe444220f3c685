import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitScreen } from '@/components/ui/limit-screen';
import { MAX_CHECKLIST_COUNT } from '@/domain/checklist';
import { useChecklists } from '@/stores/checklists';

import { ChecklistForm } from './checklist-form';

export function AddChecklistScreen() {
  const { t } = useTranslation();
  // A snapshot, so that the saved checklist does not trigger the limit during the transition.
  const [checklistCount] = useState(useChecklists().length);
  if (checklistCount < MAX_CHECKLIST_COUNT) return <ChecklistForm />;
  return (
    <LimitScreen
      header={t('checklists.form.addTitle')}
      icon="checkbox"
      title={t('checklists.limit.title')}
      message={t('checklists.limit.message', { limit: MAX_CHECKLIST_COUNT })}
    />
  );
}
