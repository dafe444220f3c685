import type { community as english } from '../en/community';

export const community: typeof english = {
  title: 'Communauté',
  beta: 'Bêta',
  heading: 'Près de vos favoris · depuis 3 h',
  live: 'En direct',
  report: 'Faire un relevé',
  distance: 'à {{distance}}',
  ownReport: 'Votre relevé',
  forecastSaid: 'Prévision : {{wind}}',
  seaStates: { flat: 'Plate', chop: 'Clapot', medium: 'Formée', big: 'Grosse' },
  current: 'Courant',
  currentLevel: 'Courant {{level}} sur 5',
  summary: '{{seaState}} · courant {{level}}/5',
  newestReport: 'Relevé {{age}}',
  hide: {
    label: 'Masquer ce relevé',
    title: 'Masquer ce relevé ?',
    message: 'Il n’apparaîtra plus sur ce téléphone. Les autres riders le verront toujours.',
    confirm: 'Masquer',
  },
  noFavourites: {
    title: 'Aucun favori',
    message: 'Ajoutez un spot aux favoris pour voir en direct ce que les riders y observent.',
    action: 'Voir mes spots',
  },
  noReports: {
    title: 'Aucun relevé',
    message:
      'Rien n’a été signalé près de vos favoris depuis 3 heures. Sur la plage ? Lancez-vous.',
  },
  unavailable: {
    title: 'Relevés indisponibles',
    message: 'Impossible de charger les relevés, et ce téléphone n’en a gardé aucun de récent.',
  },
  card: {
    title: 'Relevés des riders',
    empty: 'Aucun relevé ici depuis 3 heures.',
    showAll: 'Voir les {{count}} relevés',
    action: 'Faire un relevé',
  },
};
