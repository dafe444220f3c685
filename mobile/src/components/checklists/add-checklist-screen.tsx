import { useTranslation } from 'react-i18next';

import { RecordLimitGuard } from '@/components/ui/record-limit-guard';
import { MAX_CHECKLIST_COUNT } from '@/domain/checklist';
import { useChecklists } from '@/stores/checklists';

import { ChecklistForm } from './checklist-form';

export function AddChecklistScreen() {
  const { t } = useTranslation();
  const checklistCount = useChecklists().length;
  return (
    <RecordLimitGuard
      scope="checklists"
      header={t('checklists.form.addTitle')}
      icon="checkbox"
      recordCount={checklistCount}
      limit={MAX_CHECKLIST_COUNT}
    >
      <ChecklistForm />
    </RecordLimitGuard>
  );
}
