export const trackImport = {
  action: 'Import a track',
  title: 'Import a track',
  intro: {
    title: 'A session from your watch',
    message:
      'Choose a GPX, TCX or FIT file. Its times, distance and best speed are read on your phone, and the track stays there.',
  },
  recorded: 'Track of {{date}} · {{times}}',
  future: {
    title: 'This track ends in the future',
    message: 'It ends on {{end}}. Check the date and time of your phone and your watch.',
  },
  duplicate: {
    title: 'Already in your log',
    message: 'You have imported this track before, so nothing was added.',
  },
  withTrack: {
    title: 'Already logged at this time',
    message: 'This session has a track of its own. The file may be another copy of it.',
  },
  withoutTrack: {
    title: 'Is it this session?',
    message: 'You logged it at the same time. It can take the track, and keep all that you typed.',
  },
  openSession: 'Open the session',
  attach: 'Add the track to it',
  createSession: 'Make a new session',
  noSpot: {
    title: 'Where was this session?',
    firstMessage: 'A session belongs to a spot. Add one where this track starts.',
    message: 'None of your spots is within {{distance}} of this track’s start.',
    limitMessage:
      'None of your spots is within {{distance}} of this track’s start, and you already have {{limit}}, the most that Shorecall keeps.',
    add: 'Add a spot here',
    pick: 'Choose one of my spots',
  },
  spotPrefilled: 'The pin is where your track starts. Name this spot to go on.',
};
