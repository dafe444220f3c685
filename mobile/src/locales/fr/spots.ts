import type { spots as english } from '../en/spots';

export const spots: typeof english = {
  add: 'Ajouter un spot',
  empty: {
    title: 'Ajoutez votre premier spot',
    message:
      'Placez un repère sur votre plage ou saisissez ses coordonnées, et voyez aussitôt si ça marche.',
  },
  groups: { favourites: 'Favoris', others: 'Autres spots', all: 'Vos spots' },
  openHint: 'Ouvre les prévisions. Maintenez et faites glisser pour réordonner.',
  star: 'Ajouter {{name}} aux favoris',
  unstar: 'Retirer {{name}} des favoris',
  localTime: 'Heure locale {{time}}',
  flatWater: 'Eau plate',
  nextHours: 'Vent des 24 prochaines heures, de {{min}} à {{max}}',
  noActivities: 'Aucune activité choisie ici.',
  chooseActivities: 'Choisir',
  shoreUnreadable: 'Le rivage n’a pas pu être lu ici : le vent de terre est inconnu.',
  tideMissing: 'Ce spot a une règle de marée, mais pas de données de marée.',
  editRule: 'Modifier la règle',
  paused: 'En pause : absent du planning.',
  resume: 'Reprendre',
  setOrientation: 'Orienter le spot',
  stops: {
    thunder: 'Orage {{when}}',
    gusts: 'Rafales à {{gust}} {{when}}',
    offshore: 'Vent de terre {{when}}',
    gusty: 'Vent très irrégulier {{when}}',
    fog: 'Brouillard {{when}}',
    liveWind: '{{station}} mesure {{reading}}',
    now: 'en ce moment',
    between: 'entre {{start}} et {{end}}',
    from: 'dès {{time}}',
  },
};
