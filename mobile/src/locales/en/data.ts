export const data = {
  link: 'Export or delete all data',
  title: 'Your data',
  logFull: 'Your log is full. Export your data to keep it, then delete some old sessions.',
  export: {
    title: 'Export',
    text: 'Your spots, activities, gear, sessions, tracks, checklists, businesses, news sources and settings live only on this phone. Save them as one file, to keep or to move to a new phone.',
    action: 'Export my data',
    anyway: 'Export anyway',
    incomplete:
      'The file will be incomplete. Some data could not be opened: {{collections}}. Restart or update Shorecall, then export again.',
    tooLarge:
      'The file will be over {{megabytes}} MB, too large to import. Keep it as an archive, then delete some old sessions and export again.',
    failed: 'The export could not be created. Free some space on your phone and try again.',
  },
  import: {
    title: 'Import',
    text: 'Restore a Shorecall export. You see what it holds before anything changes.',
    action: 'Import a file',
    exportedAt: 'Exported on {{date}}',
    onPhone: 'On this phone',
    inFile: 'In the file',
    row: '{{name}}: {{storedCount}} on this phone, {{fileCount}} in the file',
    collections: {
      spots: 'Spots',
      activities: 'Activities',
      gear: 'Gear',
      sessions: 'Sessions',
      checklists: 'Checklists',
      businesses: 'Businesses',
      feedSources: 'News sources',
    },
    warning:
      'The file replaces everything on this phone, settings too. To keep what is here, export it first.',
    confirm: 'Replace my data',
    mode: 'How to import',
    modes: { add: 'Add', replace: 'Replace' },
    toAdd: 'To add',
    addRow: '{{name}}: {{storedCount}} on this phone, {{fileCount}} to add',
    addNote:
      'What you saved on this phone stays as it is. Activities you never edited take the file’s limits if they are stricter. A new phone takes the file’s activities and settings.',
    confirmAdd: 'Add to my data',
    mergeProblems: {
      unreadable:
        'Your saved {{collection}} could not be opened, and adding would erase them. Restart or update Shorecall, then try again.',
      overfull:
        'With this file you would have more {{collection}} than Shorecall can keep. Delete some first, or choose Replace.',
    },
    done: 'Your data has been imported.',
    problems: {
      empty: 'This file is empty. Nothing was changed.',
      utf16:
        'This export was saved again as UTF-16 text. Choose the original file, or save it as UTF-8.',
      unknownFormat:
        'This file is not a Shorecall export. Choose the .json file just as Shorecall made it.',
      corrupt: 'This export is damaged or cut short. Nothing was changed. Try another copy.',
      invalidCollection:
        'This export is damaged: its {{collection}} are missing or unreadable. Nothing was changed.',
      invalidRecord:
        'This export is damaged: entry {{recordNumber}} of its {{collection}} is not valid. Nothing was changed.',
      duplicateId:
        'This export is damaged: the same entry appears twice in its {{collection}}. Nothing was changed.',
      newerVersion:
        'This export comes from a newer version of Shorecall. Update the app, then import it.',
      tooLarge: 'This file is over {{megabytes}} MB, the most that Shorecall can import.',
      readFailed: 'This file could not be opened. Download it to your phone and try again.',
      writeFailed:
        'The import could not be saved, so nothing was changed. Free some space on your phone and try again.',
      rollbackFailed:
        'The import could not be saved. Your previous data is kept: free some space on your phone, then restart Shorecall.',
    },
  },
  delete: {
    title: 'Delete',
    text: 'Erase everything Shorecall keeps on this phone and start again.',
    action: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'Your spots, activities, gear, sessions, checklists, businesses, news sources, settings and AI key will be erased for good. To keep your data, export it first.',
    confirm: 'Delete everything',
    failed: 'Some of your data could not be deleted. Try again.',
  },
  errorLog: {
    title: 'Error log',
    text: 'Recent errors are noted on this phone, and leave it only if you share them. They can mention your spots and news sources, never your AI key.',
    action: 'Share the error log',
    empty: 'No errors have been noted.',
    failed: 'The error log could not be shared. Try again.',
  },
  privacy: {
    title: 'What leaves this phone',
    disclosures: {
      weather: {
        title: 'Forecasts and beacons',
        text: 'Your spots’ coordinates, rounded to about {{weatherPrecision}}, go to the weather services. So do the date and time of a session, when its conditions are downloaded. With alerts on, your favourites’ forecasts are also downloaded in the background.',
      },
      readReports: {
        title: 'Reading reports',
        text: 'Your spots’ coordinates, rounded to about {{reportPrecision}}, go to the Shorecall server. Their names do not.',
      },
      postReports: {
        title: 'Reports you post',
        text: 'Other riders see the report and its spot’s position, with no name. A random tag goes with it to limit spam, and is never shown. The server deletes the report after 3 hours, but its database log or backups may keep a copy for longer.',
      },
      flagReports: {
        title: 'Reports you flag',
        text: 'The Shorecall server learns which report you flagged. It uses your network address to count each flag once and to limit abuse. Other riders do not see who flagged.',
      },
      feeds: {
        title: 'News',
        text: 'When you open News or add a source, each of your sites receives a request for its feed, as if you had visited it. Nothing about your spots goes with it.',
      },
      assistant: {
        title: 'Assistant',
        text: 'Only when you tap “Summarise my day”, the AI provider you chose gets your key, your language and an outline: how many parts the summary has, and which are about a favourite. It gets no names, coordinates, forecasts, verdicts, notes or sessions. Your phone’s speech engine reads the summary, and may send its text to an online voice.',
      },
      sharing: {
        title: 'Sharing and the calendar',
        text: 'A session leaves only through the share sheet, to the app you choose: its spot’s name and exact position, the activity, hours and conditions. A calendar event also names the gear to take.',
      },
      maps: { title: 'Maps', text: 'Google receives the area of each map you look at.' },
    },
    footer:
      'No account and no analytics. Your tracks, notes, ratings and checklists are never sent, and the check that you are at a spot happens on this phone.',
  },
};
