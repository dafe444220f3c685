export const community = {
  title: 'Community',
  beta: 'Beta',
  heading: 'Near your favourites · last\u00A03\u00A0hours',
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
  newestDisputedReport: 'Disputed report {{age}}',
  allSpotsHeading: 'Near your spots · last\u00A03\u00A0hours',
  alsoNear: 'Also near {{names}}',
  disputed: 'Disputed: several riders flagged this report. Any comment is hidden.',
  flag: {
    label: 'Flag this report',
    title: 'Flag this report?',
    message:
      'Flag a report that is false or abusive. It is hidden on this phone. If several riders flag it, everyone sees it as disputed, without its comment.',
    confirm: 'Flag and hide',
    unsent: 'The report is hidden on this phone, but your flag may not have been sent.',
  },
  noSpots: {
    title: 'No spots yet',
    message: 'Add a spot to see what riders there are reporting, as it happens.',
  },
  noReports: {
    title: 'No reports yet',
    message:
      'Nobody has reported near your favourites in the last 3 hours. On the beach? Be the first.',
    allSpotsMessage:
      'Nobody has reported near your spots in the last 3 hours. On the beach? Be the first.',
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
