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
    hint: 'Optional. Turn the handle to the water for offshore warnings and thermals.',
    clear: 'Clear',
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
