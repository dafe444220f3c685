export const share = {
  header: 'Session',
  action: 'Share',
  window: 'Share this window',
  calendar: 'Calendar',
  failed: {
    text: 'This window could not be shared. Try again.',
    calendar:
      'The calendar event could not be created. Free some space on your phone and try again.',
  },
  text: {
    verdict: 'Go for my limits',
    forecast: 'Forecast from {{time}}',
    map: 'Map:',
    link: 'Open in Shorecall:',
  },
  prefilled:
    'Filled from a shared link. Check the pin and the shore, then save it to see the forecast.',
  openSpot: 'See the forecast',
  addSpot: 'Add this spot',
  past: { title: 'This session is over', message: 'You can still look at the days ahead.' },
  far: {
    title: 'Too far ahead',
    message: 'This session is beyond the {{dayCount}} days of the forecast.',
  },
  damaged: {
    title: 'This link is damaged',
    truncated: 'It was cut short.',
    name: 'The spot’s name is unreadable or too long.',
    position: 'The spot’s position is not valid.',
    sport: 'This version of Shorecall doesn’t know its sport.',
    time: 'Its date is not valid.',
    advice: 'Ask your friend to share it again.',
  },
  noSpot: {
    title: 'This spot is gone',
    message: 'It was deleted after this alert was sent.',
  },
  noActivity: {
    title: 'This activity is gone',
    message: 'It was deleted, or taken off this spot, after this alert was sent.',
  },
};
