import type { windows as english } from '../en/windows';

export const windows: typeof english = {
  confidences: { likely: 'Probable', possible: 'Possible', uncertain: 'Incertain' },
  cell: {
    window: 'Go de {{start}} à {{end}}',
    uncertain: 'Go de {{start}} à {{end}}, incertain',
    loneHour: 'Go brièvement seulement',
  },
};
