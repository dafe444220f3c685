export const more = {
  sections: { riding: 'Riding', tools: 'Tools', app: 'App' },
  tutorial: 'Tutorial',
  version: 'Shorecall {{version}} · No account. Your data stays on this phone.',
  disclaimer: {
    title: 'Disclaimer',
    points: {
      models: {
        title: 'Models miss local effects',
        text: 'Squalls, currents, shore break and wind shadows can be too small or too sudden for a forecast.',
      },
      verdicts: {
        title: 'Go does not mean safe',
        text: 'It means that the forecast matches the conditions you set. It knows nothing of how you ride today or the state of your gear.',
      },
      warnings: {
        title: 'Official warnings come first',
        text: 'Follow marine bulletins, beach flags and local rules. Shorecall is not for navigation.',
      },
    },
  },
  settings: {
    title: 'Settings',
    units: 'Wind unit',
    unitNames: {
      kt: 'Knots (kt)',
      kmh: 'Kilometres per hour (km/h)',
      ms: 'Metres per second (m/s)',
      mph: 'Miles per hour (mph)',
    },
    defaultModel: 'Default model',
    modelDescriptions: {
      mixed: 'Picks the best model for each spot. Recommended.',
      arome: 'Météo-France’s finest detail, in and around France. About 2 days.',
      arpege: 'Météo-France’s worldwide model. About 4 days.',
      ecmwf: 'The European worldwide model. All 12 days.',
      gfs: 'The American worldwide model. All 12 days.',
    },
    language: 'Language',
    languages: { system: 'Same as the phone', en: 'English', fr: 'Français' },
    appearance: 'Appearance',
    appearances: { system: 'Same as the phone', light: 'Light', dark: 'Dark' },
  },
};
