import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  titles: {
    evening: '{{day}}, c’est bon {{spot, at}}',
    appeared: '{{day}}, un créneau s’ouvre {{spot, at}}',
    changed: '{{day}} {{spot, at}}, l’horaire change',
    off: '{{day}} {{spot, at}}, ce n’est plus bon',
  },
  today: 'aujourd’hui',
  tomorrow: 'demain',
  tide: {
    high: 'pleine mer',
    low: 'basse mer',
    exact: '{{kind}} à {{time}}',
    approximate: '{{kind}} vers {{time}}',
  },
  take: 'À prendre\u00A0: {{gear}}',
  windLow: 'Le vent est tombé à {{wind}}',
  windHigh: 'Le vent est monté à {{wind}}',
  otherHours: '{{reason}} le reste du temps',
  source: 'Prévision de {{time}}',
};
