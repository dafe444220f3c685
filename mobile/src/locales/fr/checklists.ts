import type { checklists as english } from '../en/checklists';

export const checklists: typeof english = {
  title: 'Checklists',
  add: 'Ajouter une checklist',
  edit: 'Modifier la liste',
  empty: {
    title: 'N’oubliez plus rien',
    message: 'Listez votre matériel une fois, puis cochez-le avant chaque session.',
  },
  limit: {
    title: 'Votre liste est pleine',
    message: 'Vous avez {{limit}} checklists, le maximum. Supprimez-en une d’abord.',
  },
  progress: 'Prêt : {{done}} sur {{total}}',
  allPacked: 'Tout est prêt',
  resetTicks: 'Tout décocher',
  dragHint: 'Maintenez et faites glisser pour réordonner',
  starterItems: {
    kitesurf: 'Aile|Barre et lignes|Planche|Harnais|Pompe|Combinaison',
    windsurf:
      'Planche et aileron|Voile|Mât et wishbone|Pied de mât et rallonge|Harnais|Combinaison',
    wingfoil: 'Wing et leash|Planche|Foil et vis|Pompe|Casque|Combinaison',
    surf: 'Planche|Dérives|Leash|Wax|Combinaison',
    sup: 'Planche et aileron|Pagaie|Leash|Gilet|Téléphone en sac étanche',
    kayak: 'Kayak|Pagaie|Gilet|Vêtements de rechange|Téléphone en sac étanche',
    sailing: 'Voiles|Safran et dérive|Bouchons|Gilet|Téléphone en sac étanche',
    hiking: 'Chaussures|Veste de pluie|Carte|Trousse de secours',
    common: 'Eau|Crème solaire',
  },
  item: {
    add: 'Ajouter un élément',
    submit: 'Ajouter',
    label: 'Élément {{number}}',
    delete: 'Supprimer l’élément {{number}}',
    tooLong: 'Raccourcissez cet élément à {{limit}} caractères.',
    limit: 'Une checklist contient au plus {{limit}} éléments.',
    required: 'Ajoutez au moins un élément pour enregistrer cette checklist.',
    last: 'Il faut au moins un élément. Ajoutez-en un autre avant de supprimer celui-ci.',
  },
  form: {
    addTitle: 'Nouvelle liste',
    editTitle: 'Modifier',
    name: 'Nom',
    namePlaceholder: 'Ex. Journée kite',
    nameEmpty: 'Donnez un nom à cette checklist.',
    nameTooLong: 'Raccourcissez le nom à {{limit}} caractères.',
    items: 'Éléments',
    save: 'Enregistrer la checklist',
  },
  delete: {
    action: 'Supprimer la checklist',
    title: 'Supprimer {{name}} ?',
    message: 'La checklist et ses éléments seront effacés de ce téléphone.',
  },
};
