export const spotForm = {
  addTitle: 'Add spot',
  editTitle: 'Edit spot',
  save: 'Save spot',
  nearby: '{{distance}} from your spot {{name}}. You can still save it.',
  name: {
    label: 'Name',
    placeholder: 'What you call this beach',
    empty: 'Give this spot a name.',
    tooLong: 'Shorten the name to {{limit}} characters or fewer.',
  },
  activities: {
    label: 'Activities',
    empty: 'Choose at least one activity.',
    add: 'Add an activity',
  },
  orientation: {
    title: 'Shore orientation',
    value: 'Water to the {{direction}}',
    spokenValue: 'Water to {{direction}}, {{degrees}}°',
    unset: 'Not set',
    unsetHint: 'Tap the dial on the side where the water is.',
    hint: 'Turn the handle to point from the beach to the water.',
  },
  shore: {
    noPin: {
      title: 'The shore',
      message: 'Place the pin, and Shorecall works out which wind is offshore there.',
    },
    loading: { title: 'Reading the shore', message: 'You can save without waiting.' },
    failed: {
      title: 'Shore not readable',
      message:
        'Until you set where the water is, sports that avoid offshore wind show No data here.',
    },
    twoSided: {
      title: 'Which side do you launch?',
      message: 'Until you choose, wind that is offshore on either side gives No.',
    },
    sides: {
      '0': 'North',
      '45': 'North-east',
      '90': 'East',
      '135': 'South-east',
      '180': 'South',
      '225': 'South-west',
      '270': 'West',
      '315': 'North-west',
    },
    enclosed: {
      title: 'Enclosed water',
      message: 'There is land close by in every direction, so no wind counts as offshore.',
    },
    inland: {
      title: 'No open water nearby',
      message:
        'No wind counts as offshore here. If you launch from a shore, set where the water is.',
    },
    missing: {
      title: 'No open water nearby',
      message:
        'Small lakes, rivers and some lagoons aren’t known. If you launch here, set where the water is.',
    },
    distant: {
      title: 'Where do you launch?',
      message:
        'The nearest known shore is {{distance}} away. If you launch on other water, set where it is.',
    },
    rough: {
      title: 'Where is the water?',
      message:
        'This lake’s outline is too rough here. Set where the water is, or some hours get no verdict.',
    },
    movePin: 'Move the pin there',
    sea: 'Open sea to the {{direction}}',
    lake: 'Lake to the {{direction}}',
    unclear: 'Open water, uneven shore',
    offshore: 'Wind from {{ranges}} would blow you away from land, so it counts as offshore.',
    range: '{{start}} to {{end}}',
    rangeSeparator: ' or ',
    offshoreExcept: 'Every wind counts as offshore, except from {{ranges}}.',
    allOffshore: 'Every wind counts as offshore here.',
    noOffshore: 'No wind counts as offshore here.',
    markedSafe: 'You marked offshore wind as safe here, so it does not give No.',
    checkLake: 'Lake outlines are rough. Check that the arrow points to the water.',
    checkLakePicture: 'Lake outlines are rough. Adjust if the picture is wrong.',
    adjust: 'Adjust',
    hideDial: 'Hide dial',
    useEstimate: 'Use the estimate',
  },
  moved: {
    message: 'The pin moved more than {{distance}}. Cleared for the new position: {{settings}}.',
    orientationDeg: 'shore orientation',
    isFlatWater: 'flat water',
    tideSource: 'tide gauge',
    tideShiftMinutes: 'tide shift',
    isOffshoreSafe: '“Offshore wind is safe here”',
  },
  level: 'Your level (sets your starting limits)',
  rules: {
    title: 'When it works here',
    done: 'Done',
    anyWind: 'Any wind',
    wind: 'Wind from {{sectors}}',
    swell: 'Swell from {{sectors}}',
    offshoreSafe: 'Offshore wind is safe',
    note: 'A note',
    paused: 'Paused',
  },
  sectors: {
    wind: 'Wind',
    swell: 'Swell, for surf',
    anyWind: 'Allow any wind',
    unexposed: 'No open shore known here',
    followShore: 'Follow the shore',
    empty: 'Keep at least one direction.',
  },
  offshoreSafe: {
    title: 'Offshore wind is safe here',
    subtitle: 'Enclosed water, or a rescue boat',
  },
  note: {
    label: 'Note',
    placeholder: 'Hazards, parking, local rules',
    tooLong: 'Shorten the note to {{limit}} characters or fewer.',
  },
  pause: {
    title: 'Pause this spot',
    subtitle: 'It keeps its card, and leaves the planner, the next session and alerts.',
  },
  flatWater: {
    title: 'Flat water',
    subtitle: 'A lake, a lagoon or on land. Swell counts as zero.',
  },
  delete: {
    action: 'Delete spot',
    title: 'Delete {{name}}?',
    message:
      'The spot and its saved forecast will be removed from this phone. Your sessions there are kept.',
  },
  limit: {
    title: 'Your list is full',
    message: 'Shorecall keeps up to {{limit}} spots. Delete one you no longer use to add another.',
    action: 'Go to my spots',
  },
};
