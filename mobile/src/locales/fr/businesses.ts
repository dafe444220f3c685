import type { businesses as english } from '../en/businesses';

export const businesses: typeof english = {
  title: 'Commerces locaux',
  header: 'Commerces',
  add: 'Ajouter un commerce',
  edit: 'Modifier {{name}}',
  map: 'Carte de vos commerces',
  all: 'Tous',
  category: 'Catégorie',
  categories: {
    schools: 'Écoles',
    rental: 'Location',
    shops: 'Magasins',
    repairs: 'Réparation',
    food: 'Restauration',
  },
  fromRider: 'À {{distance}} de vous',
  fromSpot: 'À {{distance}} du spot {{name}}',
  offline: 'Vous êtes hors ligne : la carte peut ne pas s’afficher. Votre liste reste disponible.',
  empty: {
    title: 'Vos bonnes adresses',
    message: 'Épinglez les écoles, magasins et restaurants autour de vos spots.',
  },
  emptyCategory: {
    title: '{{category}} : aucune adresse',
    message: 'Ajoutez une adresse avec le bouton +, ou choisissez une autre catégorie.',
  },
  limit: {
    title: 'Votre liste est pleine',
    message: 'Vous avez {{limit}} commerces, le maximum. Supprimez-en un d’abord.',
  },
  form: {
    addTitle: 'Commerce',
    editTitle: 'Modifier',
    name: 'Nom',
    nameEmpty: 'Donnez un nom à ce commerce.',
    nameTooLong: 'Raccourcissez le nom à {{limit}} caractères.',
    note: 'Note (facultative)',
    notePlaceholder: 'Horaires, téléphone, spécialités',
    noteTooLong: 'Raccourcissez la note à {{limit}} caractères.',
    save: 'Enregistrer le commerce',
  },
  delete: {
    action: 'Supprimer le commerce',
    title: 'Supprimer {{name}} ?',
    message: 'Son repère et sa note seront effacés de ce téléphone.',
  },
};
