export const log = {
  title: 'Log',
  add: 'Log a session',
  duration: {
    minutes: '{{minutes}}\u00A0min',
    hours: '{{hours}}\u00A0h',
    both: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  empty: {
    title: 'Log your first session',
    message: 'Keep each outing with its wind and swell, and learn what suits you best.',
    noSpotMessage: 'Add a spot, then keep each outing there with its wind and swell.',
    addSpot: 'Add a spot',
  },
  totals: {
    title: 'This year',
    sessions_one: 'session',
    sessions_other: 'sessions',
    duration: 'on the water',
    wind: 'average wind',
  },
  best: {
    title: 'Your best sessions',
    info: 'Once you have rated {{count}} sessions of an activity 4 or 5 stars, this shows the range of their average winds, leaving out any that is far from the others. The wind is the forecast saved with each session, not a measurement.',
    range:
      'Your 4 and 5 star {{activity}} sessions had an average wind of <strong>{{range}}</strong>.',
    apply: 'Use as my ideal wind',
    applyFor: 'Use as my ideal wind for {{activity}}',
    confirmTitle: 'Change your ideal wind?',
    confirmMessage:
      '{{activity}} goes from {{currentRange}} to {{newRange}}. This changes its verdicts and its gust limit on every spot.',
    confirmRaise:
      '{{activity}} goes from {{currentRange}} to {{newRange}}. Careful: stronger wind and gusts will be Go on every spot, and the forecast may have been higher than what you rode.',
    confirm: 'Use {{range}}',
  },
  filters: {
    activity: 'Filter by activity',
    spot: 'Filter by spot',
    allActivities: 'All activities',
    allSpots: 'All spots',
    noMatch: 'No session matches these filters.',
    clear: 'Show all sessions',
  },
  unrated: 'Not rated',
  noConditions: 'No conditions',
  measures: {
    windKt: 'Average wind',
    gustKt: 'Strongest gust',
    swellM: 'Swell',
    swellPeriodS: 'Period',
    tempC: 'Air',
    duration: 'Duration',
    distanceM: 'Distance',
    bestSpeedKt: 'Best 10 seconds',
    swellDirection: 'Swell direction',
    tide: 'Tide',
  },
  track: {
    title: 'Track',
    distance: 'distance',
    bestSpeed: 'best 10 seconds',
    hint: 'Track of {{distance}}',
    picture:
      'Map of your track. It spans {{width}} from west to east and {{height}} from north to south.',
  },
  tide: {
    summary: 'Tide {{trend}}',
    rising: 'rising',
    falling: 'falling',
    risingThenFalling: 'rising, then falling',
    fallingThenRising: 'falling, then rising',
  },
  conditions: {
    title: 'Conditions',
    info: 'These come from the forecast saved with each session, not from measurements. Values are averaged over the time of the session, except the gust, which is the strongest. A dash is a missing value.\n\nThe tide is predicted from the spot’s gauge, with heights above its chart datum. With no gauge, a model gives a rough trend. It is not for navigation.',
    windFrom: 'Wind from {{direction}}',
    swellFrom: '{{swell}} from {{direction}}',
    air: 'Air\u00A0{{temperature}}',
  },
  provisional: {
    label: 'Provisional conditions',
    message:
      'Provisional conditions, from an earlier forecast. They stay out of your wind statistics until they update online.',
    tooOld:
      'These conditions come from an earlier forecast and can no longer be updated. They stay out of your wind statistics.',
  },
  missing: {
    hours: 'Part of this session has no conditions. The averages use the saved hours.',
    sea: 'The swell is missing from this session.',
    message:
      'This session is saved, but its conditions are missing. You can fetch them for {{dayCount}} days after it.',
    offline: 'You’re offline. Try again once you have a connection.',
    failed: 'The forecast service did not send them. Try again in a moment.',
    tooOld: 'The conditions are missing: forecasts are only kept for {{dayCount}} days.',
    fetch: 'Fetch now',
  },
  gearAndNotes: 'Gear and notes',
  detail: {
    title: 'Session',
    spotTime: 'Times are local to the spot.',
    duration: 'duration',
    rate: 'How was it?',
    noNotes: 'No gear or notes yet.',
    compare: 'Compare with another',
    delete: 'Delete session',
    deleteTitle: 'Delete this session?',
    deleteMessage: 'Your session at {{spot}} on {{date}} will be deleted. This cannot be undone.',
  },
  compare: {
    title: 'Compare',
    pickTitle: 'Pick sessions',
    pickFirst: 'Pick two sessions to compare.',
    pickSecond: 'Now pick one to compare with {{session}}.',
    provisional:
      'The conditions of {{spot}} ({{date}}) are provisional: they come from an earlier forecast.',
    measure: '{{measure}}: {{first}} against {{second}}',
  },
};
