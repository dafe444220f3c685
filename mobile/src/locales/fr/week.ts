import type { week as english } from '../en/week';

export const week: typeof english = {
  title: 'Ma semaine',
  freeHours: 'Mes disponibilités',
  info: 'Le planning, votre prochaine session et l’assistant ne proposent que des créneaux dans ces horaires, à l’heure locale de chaque spot. Les verdicts ne changent pas.',
  hint: 'Faites glisser les bords d’une barre, ou touchez ses horaires.',
  weekdays: 'Lundi à vendredi',
  weekends: 'Samedi et dimanche',
  summary: 'En semaine {{weekdays}}, le week-end {{weekends}}',
  span: {
    allDay: 'À toute heure',
    someHours: 'Horaires',
    never: 'Jamais',
    from: 'Dès {{start}}',
    until: 'Jusqu’à {{end}}',
    between: '{{start}}–{{end}}',
  },
  startHour: { label: 'De', earlier: 'Commencer plus tôt', later: 'Commencer plus tard' },
  endHour: { label: 'À', earlier: 'Finir plus tôt', later: 'Finir plus tard' },
  midnight: 'Minuit',
  done: 'Terminé',
};
