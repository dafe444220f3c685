import type { log as english } from '../en/log';

export const log: typeof english = {
  title: 'Journal',
  add: 'Noter une session',
  duration: {
    minutes: '{{minutes}}\u00A0min',
    hours: '{{hours}}\u00A0h',
    both: '{{hours}}\u00A0h\u00A0{{minutes}}',
  },
  empty: {
    title: 'Notez votre première session',
    message: 'Gardez chaque sortie avec son vent et sa houle, et découvrez ce qui vous réussit.',
    noSpotMessage: 'Ajoutez un spot, puis gardez chaque sortie avec son vent et sa houle.',
    addSpot: 'Ajouter un spot',
  },
  totals: {
    title: 'Cette année',
    sessions_one: 'session',
    sessions_other: 'sessions',
    duration: 'sur l’eau',
    wind: 'vent moyen',
  },
  best: {
    title: 'Vos meilleures sessions',
    info: 'Dès que {{count}} sessions d’une activité ont 4 ou 5 étoiles, vous voyez ici la plage de leurs vents moyens, sans ceux qui sont très éloignés des autres. Le vent est celui de la prévision gardée avec chaque session, pas une mesure.',
    range:
      'Vos sessions {{activity}} à 4 et 5 étoiles avaient un vent moyen de <strong>{{range}}</strong>.',
    apply: 'En faire mon vent idéal',
    applyFor: 'En faire mon vent idéal pour {{activity}}',
    confirmTitle: 'Changer votre vent idéal\u00A0?',
    confirmMessage:
      '{{activity}} passe de {{currentRange}} à {{newRange}}. Cela change ses verdicts et sa limite de rafales sur tous vos spots.',
    confirmRaise:
      '{{activity}} passe de {{currentRange}} à {{newRange}}. Attention, un vent et des rafales plus forts seront Go sur tous vos spots, et la prévision dépassait peut-être le vent réel de vos sessions.',
    confirm: 'Utiliser {{range}}',
  },
  filters: {
    activity: 'Filtrer par activité',
    spot: 'Filtrer par spot',
    allActivities: 'Toutes les activités',
    allSpots: 'Tous les spots',
    noMatch: 'Aucune session ne correspond à ces filtres.',
    clear: 'Afficher toutes les sessions',
  },
  unrated: 'Pas de note',
  noConditions: 'Sans conditions',
  measures: {
    windKt: 'Vent moyen',
    gustKt: 'Rafale max.',
    swellM: 'Houle',
    swellPeriodS: 'Période',
    tempC: 'Air',
    duration: 'Durée',
    distanceM: 'Distance',
    bestSpeedKt: 'Max. sur 10\u00A0s',
    swellDirection: 'Direction de la houle',
    tide: 'Marée',
  },
  track: {
    title: 'Trace',
    distance: 'distance',
    bestSpeed: 'max. sur 10\u00A0s',
    hint: 'Trace de {{distance}}',
    picture:
      'Carte de votre trace. Elle s’étend sur {{width}} d’ouest en est et sur {{height}} du nord au sud.',
  },
  tide: {
    summary: 'Marée {{trend}}',
    rising: 'montante',
    falling: 'descendante',
    risingThenFalling: 'montante, puis descendante',
    fallingThenRising: 'descendante, puis montante',
  },
  conditions: {
    title: 'Conditions',
    info: 'Elles viennent de la prévision gardée avec chaque session, pas de mesures. Les valeurs sont des moyennes sur la durée de la session, sauf la rafale, qui est la plus forte. Un tiret signale une valeur manquante.\n\nLa marée est prédite d’après le marégraphe du spot, avec des hauteurs au-dessus de son zéro hydrographique. Sans marégraphe, un modèle donne une tendance approximative. Elle ne convient pas à la navigation.',
    windFrom: 'Vent, secteur {{direction}}',
    swellFrom: '{{swell}}, secteur {{direction}}',
    air: 'Air\u00A0{{temperature}}',
  },
  provisional: {
    label: 'Conditions provisoires',
    message:
      'Conditions provisoires, d’une ancienne prévision. Vos statistiques de vent les ignorent jusqu’à leur mise à jour en ligne.',
    tooOld:
      'Ces conditions viennent d’une ancienne prévision et ne peuvent plus être mises à jour. Elles ne comptent pas dans vos statistiques de vent.',
  },
  missing: {
    hours:
      'Une partie de cette session n’a pas de conditions. Les moyennes utilisent les heures enregistrées.',
    sea: 'La houle manque pour cette session.',
    message:
      'Cette session est enregistrée, mais ses conditions manquent. Vous pouvez les récupérer pendant {{dayCount}} jours.',
    offline: 'Vous êtes hors ligne. Réessayez une fois la connexion revenue.',
    failed: 'Le service de prévisions ne les a pas envoyées. Réessayez dans un instant.',
    tooOld:
      'Les conditions manquent\u00A0: les prévisions ne sont conservées que {{dayCount}} jours.',
    fetch: 'Récupérer',
  },
  gearAndNotes: 'Matériel et notes',
  detail: {
    title: 'Session',
    spotTime: 'Les heures sont celles du spot.',
    duration: 'durée',
    rate: 'C’était comment\u00A0?',
    noNotes: 'Pas encore de matériel ni de notes.',
    compare: 'Comparer avec une autre',
    delete: 'Supprimer la session',
    deleteTitle: 'Supprimer cette session\u00A0?',
    deleteMessage: 'Votre session du {{date}} {{spot, at}} sera définitivement supprimée.',
  },
  compare: {
    title: 'Comparer',
    pickTitle: 'Sélection',
    pickFirst: 'Choisissez deux sessions à comparer.',
    pickSecond: 'Choisissez celle à comparer avec {{session}}.',
    provisional:
      'Les conditions {{spot, of}} ({{date}}) sont provisoires\u00A0: elles viennent d’une ancienne prévision.',
    measure: '{{measure}}\u00A0: {{first}} contre {{second}}',
  },
};
