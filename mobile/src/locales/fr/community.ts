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
  newestDisputedReport: 'Relevé contesté {{age}}',
  allSpotsHeading: 'Près de vos spots · depuis 3 h',
  alsoNear: 'Également à proximité : {{names}}',
  disputed: 'Contesté : plusieurs riders ont signalé ce relevé. Tout commentaire est masqué.',
  flag: {
    label: 'Signaler ce relevé',
    title: 'Signaler ce relevé ?',
    message:
      'Signalez un relevé faux ou abusif. Il sera masqué sur ce téléphone. Si plusieurs riders le signalent, tous le verront comme contesté, sans son commentaire.',
    confirm: 'Signaler et masquer',
    unsent:
      'Le relevé est masqué sur ce téléphone, mais votre signalement n’a peut-être pas été envoyé.',
  },
  noSpots: {
    title: 'Aucun spot',
    message: 'Ajoutez un spot pour voir en direct ce que les riders y observent.',
  },
  noReports: {
    title: 'Aucun relevé',
    message: 'Aucun relevé près de vos favoris depuis 3 heures. Sur la plage ? Lancez-vous.',
    allSpotsMessage: 'Aucun relevé près de vos spots depuis 3 heures. Sur la plage ? Lancez-vous.',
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
