import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { countDoneItems } from '@/domain/checklist';
import { useChecklistValue } from '@/stores/checklists';

interface ChecklistRowProps {
  checklistId: string;
  onSelect: (checklistId: string) => void;
}

/** The list stays mounted below an open checklist, so a toggle must re-render only one row. */
export function ChecklistRow({ checklistId, onSelect }: ChecklistRowProps) {
  const { t } = useTranslation();
  const checklist = useChecklistValue(checklistId, ({ name, items }) => ({ name, items }));
  if (!checklist) return null;
  const { name, items } = checklist;
  return (
    <ListRow
      icon={<Icon name="checkbox-outline" color="brand" />}
      title={name}
      subtitle={t('checklists.progress', { done: countDoneItems(items), total: items.length })}
      onPress={() => onSelect(checklistId)}
    />
  );
}
