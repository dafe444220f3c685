import { useTranslation } from 'react-i18next';

import { ChecklistRow } from '@/components/checklists/checklist-row';
import { Button } from '@/components/ui/button';
import { DividedList } from '@/components/ui/list';
import type { Checklist } from '@/domain/checklist';

interface ChecklistChoiceProps {
  checklists: Checklist[];
  onSelect: (checklistId: string) => void;
  onCancel: () => void;
}

export function ChecklistChoice({ checklists, onSelect, onCancel }: ChecklistChoiceProps) {
  const { t } = useTranslation();
  return (
    <>
      <DividedList>
        {checklists.map((checklist) => (
          <ChecklistRow key={checklist.id} checklistId={checklist.id} onSelect={onSelect} />
        ))}
      </DividedList>
      <Button variant="secondary" label={t('actions.back')} onPress={onCancel} />
    </>
  );
}
