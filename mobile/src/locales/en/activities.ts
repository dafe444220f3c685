export const activities = {
  title: 'Activities & conditions',
  header: 'Activities',
  add: 'Add an activity',
  new: 'New activity',
  levels: { beginner: 'Beginner', intermediate: 'Intermediate', advanced: 'Advanced' },
  notSafetyLimits:
    'The starting values are not safety limits. Adjust them to your level and your gear.',
  summary: { swell: 'swell {{range}}', anySwell: 'any swell', period: '{{period}} or more' },
  empty: {
    title: 'No activities',
    message: 'Add a sport and the conditions you like, to get a verdict on your spots.',
  },
  limit: {
    title: 'Your list is full',
    message: 'You can keep up to {{limit}} activities. Delete one to add another.',
  },
  spots: {
    title: 'Spots',
    question: 'Where do you want a verdict for {{name}}?',
    all: 'All spots',
    none: 'On no spot',
    count_one: 'On {{count}} spot',
    count_other: 'On {{count}} spots',
    lastActivity: 'This spot will have no activity.',
    save: 'Save spots',
  },
  form: {
    newTitle: 'New activity',
    name: 'Name',
    icon: 'Icon',
    level: 'Level',
    ownLimits: 'These are your own limits. Picking a level replaces them.',
    wind: 'Wind',
    swell: 'Swell',
    minimum: 'Minimum',
    maximum: 'Maximum',
    directions: 'Wind directions',
    directionsHint: 'Tap the directions you can ride.',
    save: 'Save conditions',
    fields: {
      windMinKt: 'Minimum wind',
      windMaxKt: 'Maximum wind',
      onshoreWindMaxKt: 'Maximum onshore wind',
      swellMinM: 'Minimum swell',
      swellMaxM: 'Maximum swell',
      swellPeriodMinS: 'Minimum period',
      rainMaxMmH: 'Maximum rain',
      gustMarginKt: 'Gusts above my maximum',
    },
    hints: {
      surfHeight:
        'The minimum applies to the swell. The maximum applies to the total sea, chop included.',
      surfPeriod: 'Applies to the swell, not to the chop.',
      gustyStop:
        'Stronger gusts make the hour a No. So do gusts that are at least twice the wind and more than this margin above it.',
    },
    switches: {
      hasOnshoreLimit: {
        title: 'Limit onshore wind',
        hint: 'Onshore and cross-on wind spoil the waves.',
      },
      hasSwellLimits: { title: 'Limit the swell', hint: 'Turn off if waves do not matter.' },
      hasMinPeriod: { title: 'Require a wave period', hint: 'Rules out short chop.' },
      hasGustMargin: {
        title: 'Limit the gusts',
        hint: 'Stronger gusts, forecast or measured nearby, make the hour a No.',
      },
      avoidsOffshore: {
        title: 'Avoid offshore wind',
        hint: 'Wind that blows you out to sea makes the hour a No.',
      },
      daylightOnly: { title: 'Daylight only', hint: 'Hours in the dark are a No.' },
    },
  },
  errors: {
    nameMissing: 'Give this activity a name.',
    nameTaken: 'You already have an activity called {{name}}.',
    nameTooLong: 'Use {{limit}} characters or fewer.',
    outOfRange: 'Enter a number from 0 to {{limit}}.',
    aboveMaximum: 'The minimum cannot be above the maximum.',
    noDirection: 'Keep at least one direction.',
    form: 'Not saved yet: correct what is marked in red.',
  },
  deletion: {
    action: 'Delete activity',
    title: 'Delete {{name}}?',
    message:
      'Its conditions and its gear will be deleted, and its verdicts removed from all your spots. Your sessions are kept.',
  },
};
