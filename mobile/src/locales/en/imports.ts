export const imports = {
  pick: 'Choose a file',
  pickAnother: 'Choose another file',
  reading: 'Reading the file',
  readingMessage: 'It is read on your phone, and sent nowhere. A large file can take a moment.',
  stop: 'Cancel reading',
  failures: {
    empty: {
      title: 'This file is empty',
      message: 'Export it again, or let it finish downloading.',
    },
    tooLarge: {
      title: 'This file is too large',
      spots: 'Shorecall reads up to {{megabytes}} MB, once unzipped. Export fewer places.',
      track: 'Shorecall reads up to {{megabytes}} MB, once unzipped. Export a single session.',
    },
    unsupportedFormat: {
      title: 'Not the right kind of file',
      spots: 'Choose a GPX, KML, KMZ or GeoJSON file from your map app.',
      track: 'Choose a GPX, TCX or FIT file from your watch or its app.',
    },
    damaged: {
      title: 'This file is damaged',
      message: 'It may have been cut short. Export or download it again.',
    },
    invalidEncoding: {
      title: 'The accents in this file can’t be read',
      message:
        'It was probably saved again as ANSI text. Choose the original, or save it as UTF-8.',
    },
    noPlaces: {
      title: 'No places in this file',
      message: 'Only pins become spots, not routes or areas. A session’s track goes in the Log.',
    },
    networkLink: {
      title: 'This file only links to an online map',
      message: 'Export the map again, with “Keep data up to date with network link” unticked.',
    },
    multipleTracks: {
      title: 'This zip holds several tracks',
      message: 'Unzip it, then choose one session’s file.',
    },
    noTrack: {
      title: 'No track in this file',
      message: 'Choose a session that was recorded with GPS on.',
    },
    noTimes: {
      title: 'This track has no times',
      message: 'It looks like a planned route. Export the recorded session instead.',
    },
    trackTooLong: {
      title: 'This track is too long',
      message: 'It lasts longer than a session can. Trim it in your watch’s app, then export it.',
    },
    readFailed: {
      title: 'This file could not be opened',
      message: 'Download it to your phone and try again.',
    },
  },
};
