export const share = {
  header: 'Session',
  noSpot: {
    title: 'This spot is gone',
    message: 'It was deleted after this alert was sent.',
  },
  noActivity: {
    title: 'This activity is gone',
    message: 'It was deleted, or taken off this spot, after this alert was sent.',
  },
};
