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
  form: {
    newTitle: 'New activity',
    name: 'Name',
    icon: 'Icon',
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
      swellMinM: 'Minimum swell',
      swellMaxM: 'Maximum swell',
      swellPeriodMinS: 'Minimum period',
      rainMaxMmH: 'Maximum rain',
      gustMarginKt: 'Gusts above my maximum',
    },
    switches: {
      hasSwellLimits: { title: 'Limit the swell', hint: 'Turn off if waves do not matter.' },
      hasMinPeriod: { title: 'Require a wave period', hint: 'Rules out short chop.' },
      hasGustMargin: { title: 'Limit the gusts', hint: 'Stronger gusts make the hour a No.' },
      avoidsOffshore: {
        title: 'Avoid offshore wind',
        hint: 'Checked at spots with a shore orientation.',
      },
      daylightOnly: { title: 'Daylight only', hint: 'Hours in the dark are a No.' },
    },
  },
  errors: {
    nameMissing: 'Give this activity a name.',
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
      'Its conditions and verdicts will be removed from all your spots. Your sessions are kept.',
  },
};
