import type { spotForm as english } from '../en/spot-form';

export const spotForm: typeof english = {
  addTitle: 'Nouveau spot',
  editTitle: 'Modifier',
  save: 'Enregistrer le spot',
  nearby: 'À {{distance}} de votre spot {{name}}. Vous pouvez quand même l’enregistrer.',
  name: {
    label: 'Nom',
    placeholder: 'Le nom de cette plage',
    empty: 'Donnez un nom à ce spot.',
    tooLong: 'Raccourcissez le nom à {{limit}} caractères au plus.',
  },
  activities: {
    label: 'Activités',
    empty: 'Choisissez au moins une activité.',
    add: 'Ajouter une activité',
  },
  orientation: {
    title: 'Orientation',
    value: 'Eau côté {{direction}}',
    spokenValue: 'Eau côté {{direction}}, {{degrees}}°',
    unset: 'Non définie',
    unsetHint: 'Touchez le cadran du côté où se trouve l’eau.',
    hint: 'Tournez la poignée pour pointer de la plage vers l’eau.',
  },
  shore: {
    noPin: {
      title: 'Le rivage',
      message: 'Placez le repère : Shorecall en déduit quels vents sont de terre.',
    },
    loading: { title: 'Lecture du rivage', message: 'Vous pouvez enregistrer sans attendre.' },
    failed: {
      title: 'Rivage illisible',
      message:
        'Tant que vous n’indiquez pas où est l’eau, les sports qui évitent le vent de terre restent sans données.',
    },
    twoSided: {
      title: 'De quel côté partez-vous ?',
      message: 'Sans votre choix, un vent de terre d’un côté ou de l’autre donne Non.',
    },
    sides: {
      '0': 'Nord',
      '45': 'Nord-est',
      '90': 'Est',
      '135': 'Sud-est',
      '180': 'Sud',
      '225': 'Sud-ouest',
      '270': 'Ouest',
      '315': 'Nord-ouest',
    },
    enclosed: {
      title: 'Plan d’eau fermé',
      message: 'La terre est proche de tous côtés : aucun vent ne compte comme vent de terre.',
    },
    inland: {
      title: 'Pas de plan d’eau proche',
      message:
        'Aucun vent ne compte comme vent de terre. Si vous partez d’une rive, indiquez où est l’eau.',
    },
    missing: {
      title: 'Pas de plan d’eau proche',
      message:
        'Petits lacs, rivières et certains étangs sont inconnus. Si vous partez d’ici, indiquez où est l’eau.',
    },
    distant: {
      title: 'D’où partez-vous ?',
      message:
        'Le premier rivage connu est à {{distance}}. Pour un autre plan d’eau, indiquez où il est.',
    },
    rough: {
      title: 'Où est l’eau ?',
      message:
        'Le contour du lac est trop imprécis ici. Indiquez où est l’eau, sinon le verdict peut manquer.',
    },
    movePin: 'Y placer le repère',
    sea: 'Mer ouverte côté {{direction}}',
    lake: 'Lac côté {{direction}}',
    unclear: 'Rivage découpé',
    offshore: 'Un vent de secteur {{ranges}} vous pousserait au large : c’est un vent de terre.',
    range: '{{start}} à {{end}}',
    rangeSeparator: ' ou ',
    offshoreExcept: 'Tout vent compte comme vent de terre, sauf de secteur {{ranges}}.',
    allOffshore: 'Ici, tout vent compte comme vent de terre.',
    noOffshore: 'Ici, aucun vent ne compte comme vent de terre.',
    markedSafe: 'Vous avez indiqué que le vent de terre est sans danger ici : il ne donne pas Non.',
    checkLake: 'Le contour des lacs est approximatif. Vérifiez que la flèche pointe vers l’eau.',
    checkLakePicture:
      'Le contour des lacs est approximatif. Ajustez l’orientation si l’image est fausse.',
    adjust: 'Ajuster',
    hideDial: 'Masquer',
    useEstimate: 'Revenir à l’estimation',
  },
  moved: {
    message: 'Le repère a bougé de plus de {{distance}}. Réglages effacés : {{settings}}.',
    orientationDeg: 'orientation',
    isFlatWater: 'eau plate',
    tideSource: 'marégraphe',
    tideShiftMinutes: 'décalage de la marée',
    isOffshoreSafe: '« Vent de terre sans danger ici »',
  },
  level: 'Votre niveau (fixe vos limites de départ)',
  rules: {
    title: 'Quand ça marche ici',
    done: 'Terminé',
    anyWind: 'Tout vent',
    wind: 'Vent de secteur {{sectors}}',
    swell: 'Houle de secteur {{sectors}}',
    offshoreSafe: 'Vent de terre sans danger',
    note: 'Une note',
    paused: 'En pause',
  },
  sectors: {
    wind: 'Vent',
    swell: 'Houle, pour le surf',
    anyWind: 'Autoriser tout vent',
    unexposed: 'Aucun rivage exposé connu',
    followShore: 'Selon le rivage',
    empty: 'Gardez au moins un secteur.',
  },
  offshoreSafe: {
    title: 'Vent de terre sans danger ici',
    subtitle: 'Plan d’eau fermé, ou bateau de sécurité',
  },
  note: {
    label: 'Note',
    placeholder: 'Dangers, parking, règles locales',
    tooLong: 'Raccourcissez la note à {{limit}} caractères au plus.',
  },
  pause: {
    title: 'Mettre ce spot en pause',
    subtitle: 'Il garde sa carte, mais quitte le planning, la prochaine session et les alertes.',
  },
  flatWater: {
    title: 'Eau plate',
    subtitle: 'Lac, lagune ou terre ferme. La houle compte pour zéro.',
  },
  delete: {
    action: 'Supprimer le spot',
    title: 'Supprimer {{name}} ?',
    message:
      'Le spot et ses prévisions enregistrées seront retirés de ce téléphone. Vos sessions sont conservées.',
  },
  limit: {
    title: 'Votre liste est pleine',
    message:
      'Shorecall garde jusqu’à {{limit}} spots. Supprimez-en un qui ne vous sert plus pour en ajouter un autre.',
    action: 'Voir mes spots',
  },
};
