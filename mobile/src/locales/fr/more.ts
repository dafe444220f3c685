import type { more as english } from '../en/more';

export const more: typeof english = {
  sections: { riding: 'Pratique', tools: 'Outils', app: 'Application' },
  tutorial: 'Tutoriel',
  version: 'Shorecall {{version}} · Sans compte. Vos données restent sur ce téléphone.',
  disclaimer: {
    title: 'Avertissement',
    points: {
      models: {
        title: 'Les modèles ne voient pas tout',
        text: 'Grains, courants, shore break et zones déventées sont parfois trop locaux ou trop soudains pour une prévision.',
      },
      verdicts: {
        title: 'Go ne veut pas dire sans danger',
        text: 'Cela signifie que la prévision correspond à vos conditions. Elle ignore votre forme du jour et l’état de votre matériel.',
      },
      warnings: {
        title: 'Les alertes officielles priment',
        text: 'Suivez les bulletins météo marine, les drapeaux et les règles locales. Shorecall n’est pas une aide à la navigation.',
      },
    },
  },
  settings: {
    title: 'Réglages',
    unitsTitle: 'Unités',
    quantities: {
      units: 'Vent',
      heightUnit: 'Houle, marée',
      temperatureUnit: 'Température',
      distanceUnit: 'Distance',
      rainUnit: 'Pluie',
      clock: 'Heure',
    },
    unitNames: {
      kt: 'Nœuds (nd)',
      kmh: 'Kilomètres par heure (km/h)',
      ms: 'Mètres par seconde (m/s)',
      mph: 'Miles par heure (mph)',
      m: 'Mètres (m)',
      ft: 'Pieds (ft)',
      celsius: 'Celsius (°C)',
      fahrenheit: 'Fahrenheit (°F)',
      km: 'Kilomètres (km)',
      mi: 'Miles (mi)',
      mm: 'Millimètres (mm)',
      in: 'Pouces (in)',
      '24h': 'Sur 24 heures',
      '12h': 'Sur 12 heures',
    },
    defaultModel: 'Modèle par défaut',
    modelDescriptions: {
      mixed: 'Choisit le meilleur modèle pour chaque spot. Recommandé.',
      arome: 'Le plus fin de Météo-France, sur la France et ses abords. Environ 2 jours.',
      arpege: 'Le modèle mondial de Météo-France. Environ 4 jours.',
      ecmwf: 'Le modèle mondial européen. Les 12 jours.',
      gfs: 'Le modèle mondial américain. Les 12 jours.',
    },
    language: 'Langue',
    languages: { system: 'Comme le téléphone', en: 'English', fr: 'Français' },
    appearance: 'Apparence',
    appearances: { system: 'Comme le téléphone', light: 'Claire', dark: 'Sombre' },
  },
};
