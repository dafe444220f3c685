export const share = {
  header: 'Session',
  noSpot: {
    title: 'Ce spot n’existe plus',
    message: 'Il a été supprimé après l’envoi de cette alerte.',
  },
  noActivity: {
    title: 'Cette activité n’existe plus',
    message: 'Elle a été supprimée, ou retirée de ce spot, après l’envoi de cette alerte.',
  },
};
