import type { share as english } from '../en/share';

export const share: typeof english = {
  header: 'Session',
  action: 'Partager',
  window: 'Partager ce créneau',
  calendar: 'Agenda',
  failed: {
    text: 'Impossible de partager ce créneau. Réessayez.',
    calendar:
      'Impossible de créer l’événement. Libérez de l’espace sur votre téléphone et réessayez.',
  },
  text: {
    verdict: 'Go selon mes limites',
    forecast: 'Prévision du {{time}}',
    map: 'Carte :',
    link: 'Ouvrir dans Shorecall :',
  },
  prefilled:
    'Rempli depuis un lien partagé. Vérifiez le repère et le rivage, puis enregistrez pour voir les prévisions.',
  openSpot: 'Voir les prévisions',
  addSpot: 'Ajouter ce spot',
  past: {
    title: 'Cette session est passée',
    message: 'Vous pouvez toujours regarder les jours à venir.',
  },
  far: {
    title: 'C’est trop loin',
    message: 'Cette session est au-delà des {{dayCount}} jours de prévisions.',
  },
  damaged: {
    title: 'Ce lien est abîmé',
    truncated: 'Il a été coupé.',
    name: 'Le nom du spot est illisible ou trop long.',
    position: 'La position du spot n’est pas valide.',
    sport: 'Cette version de Shorecall ne connaît pas son sport.',
    time: 'Sa date n’est pas valide.',
    advice: 'Demandez qu’on vous le partage à nouveau.',
  },
  noSpot: {
    title: 'Ce spot n’existe plus',
    message: 'Il a été supprimé après l’envoi de cette alerte.',
  },
  noActivity: {
    title: 'Cette activité n’existe plus',
    message: 'Elle a été supprimée, ou retirée de ce spot, après l’envoi de cette alerte.',
  },
};
