import type { windows as english } from '../en/windows';

export const windows: typeof english = {
  confidences: { likely: 'Probable', possible: 'Possible', uncertain: 'Incertain' },
  now: 'Maint.',
  today: 'Auj.',
  swell: '{{height}} à {{period}}',
  sheet: {
    subtitle: '{{spot}} · prévision de {{time}}',
    wind: 'Vent',
    swell: 'Houle',
    windValue: '{{range}}, rafales {{gust}}',
    openDay: 'Voir le jour',
  },
  cell: {
    window: 'Go de {{start}} à {{end}}',
    uncertain: 'Go de {{start}} à {{end}}, incertain',
    loneHour: 'Go brièvement seulement',
  },
};
