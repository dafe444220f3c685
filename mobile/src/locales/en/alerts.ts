export const alerts = {
  title: 'Alerts',
  info: 'Alerts cover your favourites, within your free hours, and only windows that are likely.\n\nThe evening before, you get one alert for tomorrow’s best window.\n\nA plan changes when a window appears within 3 days, or when one that we announced falls through or loses most of its hours. You get at most two of these a day, and none from {{quietStart}} to {{quietEnd}}.\n\nYour phone works them out, with no account, from a forecast at most 36 hours old. It can check late or not at all, so look at the forecast before you go.',
  evening: {
    title: 'The evening before',
    hint: 'At {{time}}, for a likely window at a favourite',
    time: 'Time of the alert',
  },
  change: { title: 'When a plan changes', hint: 'A window appears or falls through' },
  lastChecked: 'Last checked {{time}}.',
  neverChecked: 'Not checked yet.',
  background: 'Your phone decides when Shorecall may check in the background.',
  notices: {
    denied:
      'Notifications are off for Shorecall in your phone’s settings, so no alert can reach you.',
    undetermined: 'No alert can reach you until you allow notifications on this phone.',
    allow: 'Allow',
    noFavourite: 'Alerts cover favourites only. You have none yet.',
    allPaused: 'Your favourites are all paused, so they have no alerts.',
    restricted:
      'Your phone doesn’t let Shorecall check in the background. Alerts are updated only while the app is open.',
  },
  failures: {
    forecast:
      'The last check couldn’t get every favourite’s forecast, so alerts may be out of date.',
    scheduling:
      'Your phone didn’t schedule the alerts. Shorecall will try again at its next check.',
  },
  scheduled: {
    title: 'Coming up',
    none: 'No alert is scheduled. You’ll get one when a favourite has a likely window in your free hours.',
    changesOnly:
      'No alert is scheduled. You’ll get one when a check finds that a plan has changed.',
  },
  offer: {
    title: '{{day}} looks good at {{spot}}',
    message: 'Get an alert the evening before a good day, and when a plan changes.',
    accept: 'Turn on alerts',
    decline: 'No thanks',
  },
  summary: { on: 'Alerts on', off: 'Alerts off', blocked: 'Alerts blocked by your phone' },
};
