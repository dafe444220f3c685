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
  offshoreUnchecked: 'Vent de terre non vérifié.',
  setOrientation: 'Orienter le spot',
  skippedStops: {
    gusts: 'Rafales non vérifiées, faute de prévision.',
    thunder: 'Orage non vérifié, faute de prévision.',
  },
  stops: {
    thunder: 'Orage {{when}}',
    gusts: 'Rafales à {{gust}} {{when}}',
    offshore: 'Vent de terre {{when}}',
    now: 'en ce moment',
    between: 'entre {{start}} et {{end}}',
    from: 'dès {{time}}',
  },
};
