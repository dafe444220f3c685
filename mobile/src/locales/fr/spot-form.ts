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
    hint: 'Facultatif. Tournez la poignée vers l’eau pour les alertes de vent de terre et les thermiques.',
    clear: 'Effacer',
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
