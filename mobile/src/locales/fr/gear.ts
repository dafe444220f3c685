import type { gear as english } from '../en/gear';

export const gear: typeof english = {
  title: 'Matériel',
  add: 'Ajouter du matériel',
  chips: 'Votre matériel',
  sessionCount_one: '{{count}} session',
  sessionCount_other: '{{count}} sessions',
  empty: {
    title: 'Sachez quoi emporter',
    message:
      'Ajoutez votre matériel de {{activity}} et sa plage de vent : chaque créneau dira quoi prendre.',
  },
  noActivities: {
    title: 'Aucune activité',
    message: 'Le matériel est lié à une activité. Ajoutez-en une d’abord.',
    action: 'Ajouter une activité',
  },
  limit: {
    title: 'Votre liste est pleine',
    message: 'Vous pouvez garder {{limit}} équipements. Supprimez-en un pour en ajouter un autre.',
  },
  coverage: {
    covers: 'Votre matériel couvre',
    conditions: 'Vos conditions en {{activity}} : {{range}}.',
    gaps: 'Vous n’avez rien pour {{ranges}}.',
    edit: 'Modifier mes conditions',
  },
  form: {
    addTitle: 'Ajout de matériel',
    editTitle: 'Matériel',
    name: 'Nom',
    example: 'Ex. {{name}}',
    examples: {
      kitesurf: 'Aile 9 m²',
      windsurf: 'Voile 5,3 m²',
      wingfoil: 'Wing 5 m²',
      surf: 'Longboard',
      sup: 'Planche de balade',
      kayak: 'Kayak de mer',
      sailing: 'Petit gréement',
      hiking: 'Coupe-vent',
    },
    wind: 'Vent · {{activity}}',
    windInfo:
      'Le vent moyen dans lequel vous utilisez cet équipement, hors rafales. Un créneau indique celui qui convient le mieux à son vent, ou deux s’il les faut. Le matériel ne change aucun verdict.',
    save: 'Enregistrer',
    nameMissing: 'Donnez un nom à cet équipement.',
    nameTaken: 'Cette activité a déjà un équipement de ce nom.',
  },
  delete: {
    action: 'Supprimer l’équipement',
    title: 'Supprimer {{name}} ?',
    message: 'Les créneaux ne le proposeront plus. Vos sessions gardent leurs notes de matériel.',
  },
  pair: '{{first}} et {{second}}',
  water: 'eau à {{temperature}}',
  coldWater: 'eau froide à {{temperature}}',
  wetsuits: {
    rashVest: 'lycra',
    shorty: 'shorty',
    threeTwo: 'combinaison 3/2',
    fourThree: 'combinaison 4/3',
    fiveFour: 'combinaison 5/4 et chaussons',
    hooded: 'combinaison 6/5, cagoule et gants',
  },
};
