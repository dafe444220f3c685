export const community = {
  title: 'Community',
  beta: 'Beta',
  heading: 'Near your favourites · last 3 hours',
  live: 'Live',
  report: 'Report',
  distance: '{{distance}} away',
  ownReport: 'Your report',
  forecastSaid: 'Forecast said {{wind}}',
  seaStates: { flat: 'Flat', chop: 'Chop', medium: 'Medium', big: 'Big' },
  current: 'Current',
  currentLevel: 'Current {{level}} of 5',
  summary: '{{seaState}} · current {{level}}/5',
  newestReport: 'Report {{age}}',
  hide: {
    label: 'Hide this report',
    title: 'Hide this report?',
    message: 'It will no longer show on this phone. Other riders still see it.',
    confirm: 'Hide',
  },
  noFavourites: {
    title: 'No favourites yet',
    message: 'Star a spot to see what riders there are reporting, as it happens.',
    action: 'Go to my spots',
  },
  noReports: {
    title: 'No reports yet',
    message:
      'Nobody has reported near your favourites in the last 3 hours. On the beach? Be the first.',
  },
  unavailable: {
    title: 'No reports to show',
    message: 'Reports cannot be loaded right now, and no recent ones are saved on this phone.',
  },
  card: {
    title: 'Rider reports',
    empty: 'No reports here in the last 3 hours.',
    showAll: 'Show all {{count}} reports',
    action: 'Report conditions',
  },
};
