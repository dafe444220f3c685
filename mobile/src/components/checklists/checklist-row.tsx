import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { countDoneItems, type Checklist } from '@/domain/checklist';

interface ChecklistRowProps {
  checklist: Checklist;
  onSelect: (checklistId: string) => void;
}

/** The list stays mounted below an open checklist, so a toggle must re-render only one row. */
export function ChecklistRow({ checklist: { id, name, items }, onSelect }: ChecklistRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={<Icon name="checkbox-outline" color="brand" />}
      title={name}
      subtitle={t('checklists.progress', { done: countDoneItems(items), total: items.length })}
      onPress={() => onSelect(id)}
    />
  );
}
