import type { sessionForm as english } from '../en/session-form';

export const sessionForm: typeof english = {
  newTitle: 'Session',
  editTitle: 'Modifier',
  shortcut: 'Noter une session ici',
  spot: 'Spot',
  movedSpot: {
    message: 'Ce spot a été déplacé depuis cette session.',
    action: 'Utiliser la nouvelle position',
  },
  when: 'Horaires',
  startTime: { label: 'Début', date: 'Date de début', time: 'Heure de début' },
  endTime: { label: 'Fin', date: 'Date de fin', time: 'Heure de fin' },
  timeZone: 'Les heures sont celles du spot ({{zone}}).',
  activity: 'Activité',
  rating: 'Appréciation',
  ratingHint: 'Vous pourrez aussi la donner plus tard.',
  gearNotes: 'Matériel',
  gearNotesPlaceholder: 'Ex. aile de 9 m², combi 4/3',
  notes: 'Notes',
  notesPlaceholder: 'Comment ça s’est passé ?',
  track: {
    remove: 'Retirer la trace',
    removed: 'La trace sera retirée à l’enregistrement.',
    keep: 'La garder',
  },
  save: 'Enregistrer la session',
  errors: {
    startInFuture: 'Le début est dans le futur. Notez une session une fois terminée.',
    endInFuture: 'La fin est dans le futur. Vérifiez sa date et son heure.',
    endNotAfterStart: 'La fin doit être après le début.',
    tooLong: 'Une session dure {{limit}} heures au plus. Vérifiez la date de fin.',
    textTooLong: 'Raccourcissez ce texte à {{limit}} caractères au plus.',
    incomplete: 'À vérifier : {{fields}}',
  },
  noSpots: {
    title: 'Ajoutez d’abord un spot',
    message: 'Une session est notée sur l’un de vos spots, avec ses conditions.',
  },
  noActivities: {
    title: 'Ajoutez d’abord une activité',
    message: 'Une session est notée pour l’une de vos activités.',
  },
};
