import type { Checklist } from '@/domain/checklist';

function createChecklist(id: string, name: string, texts: string[], doneCount: number): Checklist {
  const items = texts.map((text, order) => ({
    id: `${id}-${order}`,
    text,
    done: order < doneCount,
    order,
  }));
  return { id, name, items };
}

export const SAMPLE_CHECKLISTS: Checklist[] = [
  createChecklist(
    'sample-checklist-1',
    'Kite day',
    [
      'Kites, 9 m² and 12 m²',
      'Bar and lines',
      'Harness',
      'Board',
      'Pump',
      'Wetsuit 4/3',
      'Helmet and vest',
    ],
    4,
  ),
  createChecklist('sample-checklist-2', 'Dawn surf', ['Board', 'Leash', 'Wax', 'Towel'], 0),
];
